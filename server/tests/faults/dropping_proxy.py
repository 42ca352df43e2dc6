import math
import random
import select
import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

from dev.local_servers import LOOPBACK_HOST

DROPPED_SHARE = 0.15
# An SMTP session with STARTTLS exchanges about this many chunks.
MAX_CHUNK_COUNT = 24


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.upstream_address) as upstream, suppress(OSError):
            destinations = {self.request: upstream, upstream: self.request}
            for connection in destinations:
                # Nagle's algorithm would hold each small chunk for a delayed ACK of 40 ms.
                connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
            remaining_count = self.server.choose_chunk_limit()
            while remaining_count > 0:
                (source, *_), _, _ = select.select(destinations, [], [])
                if not (chunk := source.recv(65536)):
                    return
                destinations[source].sendall(chunk)
                remaining_count -= 1


class DroppingProxy(ThreadingTCPServer):
    """A TCP proxy that closes some connections after a random number of chunks."""

    daemon_threads = True

    def __init__(self, upstream_port):
        super().__init__((LOOPBACK_HOST, 0), ForwardingHandler)
        self.port = self.server_address[1]
        self.upstream_address = (LOOPBACK_HOST, upstream_port)
        self.generator = random.Random(1)
        self.is_dropping = False

    def choose_chunk_limit(self):
        is_dropped = self.is_dropping and self.generator.random() < DROPPED_SHARE
        return self.generator.randint(1, MAX_CHUNK_COUNT) if is_dropped else math.inf


@contextmanager
def run_dropping_proxy(upstream_port):
    with DroppingProxy(upstream_port) as proxy:
        Thread(target=proxy.serve_forever, daemon=True).start()
        yield proxy
        proxy.shutdown()
