"""The SQLAlchemy base class, the session and engine configuration."""

import sys
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

import psycopg
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from pydantic_core import from_json, to_json
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, Uuid, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from courlis.core.clock import get_current_time
from courlis.core.tsvector import TextSearchVector, TextSearchVectorDumper


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


class Entity(Base):
    """A row with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg 3 driver, whichever scheme the operator wrote."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    psycopg.adapters.register_dumper(TextSearchVector, TextSearchVectorDumper)
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        # A task that uses `hold_lock` needs two connections, and a backfill three.
        "pool_size": 5,
        "max_overflow": 25,
        # Bound parameters hold mail content and must not appear in logged exceptions.
        "hide_parameters": True,
        # A message has four JSONB columns, and these are faster than the standard library.
        "json_serializer": to_json,
        "json_deserializer": from_json,
        "connect_args": {
            "options": "-c timezone=UTC -c jit=off -c default_toast_compression=lz4",
            # Only bulk writes are prepared. A prepared query keeps the plan chosen while its table
            # was small, which makes an initial sync quadratic.
            "prepare_threshold": sys.maxsize,
        },
    }
    db.init_app(app)
