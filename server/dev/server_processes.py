"""The server's own processes, started for a benchmark or a fault test."""

import os
import subprocess
import sys
from contextlib import ExitStack

import httpx

from dev.local_servers import LOOPBACK_HOST, is_port_open, run_process, wait_until_ready
from dev.settings import DevSettings


class ServerProcesses:
    """Whatever it starts is stopped when `exit_stack` closes."""

    def __init__(
        self, dev_settings: DevSettings, exit_stack: ExitStack, entry_module: str = "dev.app"
    ) -> None:
        self.dev_settings = dev_settings
        self.exit_stack = exit_stack
        self.entry_module = entry_module
        self.api_url = f"http://{LOOPBACK_HOST}:{dev_settings.api_port}"

    def start_module(self, command_line: str) -> subprocess.Popen[bytes]:
        variables = {name.upper(): str(value) for name, value in self.dev_settings}
        command = [sys.executable, "-m", *command_line.split()]
        return self.exit_stack.enter_context(run_process(command, os.environ | variables))

    def start_celery(self, arguments: str) -> subprocess.Popen[bytes]:
        return self.start_module(f"celery --quiet --app {self.entry_module}:celery {arguments}")

    def start_api(self, worker_count: int = 1) -> subprocess.Popen[bytes]:
        port = self.dev_settings.api_port
        process = self.start_module(
            f"gunicorn {self.entry_module}:app --bind {LOOPBACK_HOST}:{port} "
            f"--workers {worker_count} --threads 32 --graceful-timeout 1 --log-level error"
        )
        wait_until_ready(process, lambda: is_port_open(port))
        self.create_client().get("/health").raise_for_status()
        return process

    def create_client(self, token: str | None = None) -> httpx.Client:
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        client = httpx.Client(base_url=self.api_url, headers=headers, timeout=120, trust_env=False)
        return self.exit_stack.enter_context(client)
