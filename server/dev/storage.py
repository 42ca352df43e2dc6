"""Creation and removal of the database, Redis keys and files of one dev or test environment."""

import shutil

import psycopg
from psycopg import sql
from redis import Redis

from courlis.core.database import parse_database_url
from dev.settings import DevSettings


def connect_to_maintenance_database(dev_settings: DevSettings) -> psycopg.Connection:
    url = parse_database_url(dev_settings.database_url).set(
        drivername="postgresql", database="postgres"
    )
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)


def ensure_database(dev_settings: DevSettings) -> None:
    name = dev_settings.database_name
    with connect_to_maintenance_database(dev_settings) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def delete_redis_keys(dev_settings: DevSettings) -> None:
    with Redis.from_url(dev_settings.redis_url) as redis:
        for key in redis.scan_iter(f"{dev_settings.database_name}:*", count=1000):
            redis.delete(key)


def delete_environment(dev_settings: DevSettings) -> None:
    with connect_to_maintenance_database(dev_settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(dev_settings.database_name)))
    delete_redis_keys(dev_settings)
    shutil.rmtree(dev_settings.data_directory, ignore_errors=True)
