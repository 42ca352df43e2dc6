from contextlib import suppress

import psutil
from redis import Redis

from dev.local_servers import (
    LOOPBACK_HOST,
    find_free_port,
    is_port_open,
    run_process,
    wait_until_ready,
)
from dev.server_processes import ServerProcesses
from dev.storage import connect_to_maintenance_database

INSTANCE_COUNT = 2
# The application_name of the cluster's connections. The test's own are not terminated.
APPLICATION_NAME = "courlis-fault-test"


class Cluster:
    """Two API instances, two schedulers, two workers and a watcher, on a Redis of their own."""

    def __init__(self, dev_settings, exit_stack):
        self.dev_settings = dev_settings
        self.exit_stack = exit_stack
        self.redis_port = find_free_port()
        self.start_redis()
        self.instances = [self.create_instance() for _ in range(INSTANCE_COUNT)]
        self.workers = {names: self.start_worker(names) for names in ("send", "sync,default")}
        self.instances[0].start_module("flask --app tests.faults.app watch-mailboxes")
        for index, instance in enumerate(self.instances):
            instance.start_celery(f"beat --schedule {dev_settings.data_directory}/schedule-{index}")
            instance.start_api()

    def create_instance(self):
        redis_url = f"redis://{LOOPBACK_HOST}:{self.redis_port}"
        settings = self.dev_settings.model_copy(
            update={"redis_url": redis_url, "api_port": find_free_port()}
        )
        return ServerProcesses(settings, self.exit_stack, "tests.faults.app")

    def start_worker(self, queue_names):
        return self.instances[0].start_celery(f"worker --queues {queue_names} --concurrency 2")

    def restart_exited_workers(self):
        """Apply the Compose file's restart policy, which docs/deployment.md requires."""
        for queue_names, worker in self.workers.items():
            if worker.poll() is not None:
                self.workers[queue_names] = self.start_worker(queue_names)

    def start_redis(self):
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.redis_port), "--save", ""]
        self.redis_process = self.exit_stack.enter_context(run_process(["redis-server", *options]))
        wait_until_ready(self.redis_process, lambda: is_port_open(self.redis_port))

    def restart_redis(self):
        self.redis_process.kill()
        self.redis_process.wait()
        self.start_redis()

    def flush_redis(self):
        with Redis(LOOPBACK_HOST, self.redis_port) as redis:
            redis.flushall()

    def kill_worker_processes(self):
        for worker in self.workers.values():
            for child in psutil.Process(worker.pid).children():
                with suppress(psutil.NoSuchProcess):
                    child.kill()

    def terminate_database_connections(self):
        with connect_to_maintenance_database(self.dev_settings) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = %s AND application_name = %s",
                [self.dev_settings.database_name, APPLICATION_NAME],
            )
