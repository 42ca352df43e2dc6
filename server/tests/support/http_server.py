from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server


@contextmanager
def run_http_server(wsgi_app, ssl_context=None):
    """Serve `wsgi_app` on a free loopback port and yield its URL."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True, ssl_context=ssl_context)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.02}, daemon=True).start()
    try:
        yield f"{'https' if ssl_context else 'http'}://127.0.0.1:{server.port}"
    finally:
        server.shutdown()
