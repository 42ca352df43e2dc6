from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.core.locks import hold_lock
from courlis.core.task_queue import celery, enqueue_after_commit, schedule_periodic_task
from courlis.mail.models import Message, MessageLocation, SendState
from courlis.mail.sent_copies import file_sent_copy
from courlis.outbound_mail.attachments import delete_upload
from courlis.outbound_mail.copies import build_sent_copy
from courlis.outbound_mail.delivery import attempt_delivery
from courlis.outbound_mail.models import Delivery, FailureReason, Upload
from courlis.outbound_mail.send_states import set_failed, set_sent
from courlis.outbound_mail.stored_files import delete_orphaned_files
from courlis.service_interfaces.mail_server import MailConnectionError

MIN_SENT_COPY_RETRY_DELAY = timedelta(minutes=5)
UPLOAD_LIFETIME = timedelta(days=30)

DueColumn = InstrumentedAttribute[datetime | None]


def lock_due_delivery(delivery_id: UUID, due_column: DueColumn) -> Delivery | None:
    return db.session.scalar(
        select(Delivery)
        .where(Delivery.id == delivery_id, due_column <= get_current_time())
        .with_for_update(of=Delivery, skip_locked=True)
    )


def select_due_deliveries(due_column: DueColumn) -> Select[UUID]:
    return select(Delivery.id).join(Message).where(due_column <= get_current_time())


def enqueue_due_deliveries(task_name: str, due_column: DueColumn) -> None:
    """Enqueue each mailbox's oldest due delivery. Its task enqueues the next one."""
    statement = (
        select_due_deliveries(due_column)
        .ext(distinct_on(Message.mailbox_id))
        .order_by(Message.mailbox_id, due_column)
    )
    for delivery_id in db.session.scalars(statement):
        enqueue_after_commit(task_name, delivery_id)


def enqueue_next_delivery(
    task_name: str, due_column: DueColumn, mailbox_id: UUID, previous_id: UUID
) -> None:
    statement = select_due_deliveries(due_column).where(
        Message.mailbox_id == mailbox_id, Delivery.id != previous_id
    )
    if delivery_id := db.session.scalar(statement.order_by(due_column).limit(1)):
        enqueue_after_commit(task_name, delivery_id)


def confirm_filed_messages() -> None:
    """Mark as sent each unconfirmed message of which sync found the provider's own copy."""
    statement = (
        select(Delivery)
        .where(
            Delivery.failure_reason == FailureReason.UNCONFIRMED,
            exists().where(MessageLocation.message_id == Delivery.message_id),
        )
        .with_for_update(of=Delivery, skip_locked=True)
    )
    for delivery in db.session.scalars(statement).all():
        set_sent(delivery)


def deliver_if_due(delivery_id: UUID) -> None:
    delivery = lock_due_delivery(delivery_id, Delivery.due_at)
    if delivery is None:
        return
    if delivery.message.send_state == SendState.SENDING:
        # The lease ran out, so the worker died at an unknown point of the submission.
        set_failed(delivery, FailureReason.UNCONFIRMED)
    else:
        attempt_delivery(delivery)
    db.session.commit()


@celery.task(name="send.deliver_message")
def deliver_message(delivery_id: UUID) -> None:
    """A mailbox sends one message at a time, so that a slow provider occupies only one worker."""
    mailbox_id = db.session.scalar(
        select(Message.mailbox_id).join(Delivery).where(Delivery.id == delivery_id)
    )
    if mailbox_id is None:
        return
    with hold_lock("send", mailbox_id, blocking=False) as is_acquired:
        if not is_acquired:
            return
        deliver_if_due(delivery_id)
    enqueue_next_delivery("send.deliver_message", Delivery.due_at, mailbox_id, delivery_id)
    db.session.commit()


@celery.task(name="default.save_sent_copy")
def save_sent_copy(delivery_id: UUID) -> None:
    delivery = lock_due_delivery(delivery_id, Delivery.sent_copy_due_at)
    if delivery is None:
        return
    # The next attempt is committed first. Waiting for the message's age doubles each delay.
    now = get_current_time()
    delivery.sent_copy_due_at = now + max(MIN_SENT_COPY_RETRY_DELAY, now - delivery.message.sent_at)
    db.session.commit()
    mailbox = delivery.message.thread.mailbox
    with suppress(MailConnectionError):
        file_sent_copy(mailbox, delivery.message.provider_id, build_sent_copy(delivery))
        delivery.sent_copy_due_at = None
    enqueue_next_delivery(
        "default.save_sent_copy", Delivery.sent_copy_due_at, mailbox.id, delivery_id
    )
    db.session.commit()


@celery.task(name="send.sweep_deliveries")
def sweep_deliveries() -> None:
    enqueue_due_deliveries("send.deliver_message", Delivery.due_at)
    enqueue_due_deliveries("default.save_sent_copy", Delivery.sent_copy_due_at)
    confirm_filed_messages()
    db.session.commit()


@celery.task(name="default.purge_uploads")
def purge_uploads() -> None:
    """Delete abandoned uploads. A phone that still has the draft uploads its files again."""
    statement = select(Upload).where(
        Upload.draft_id.is_(None), Upload.created_at < get_current_time() - UPLOAD_LIFETIME
    )
    for upload in db.session.scalars(statement).all():
        delete_upload(upload)
    db.session.commit()


@celery.task(name="default.purge_orphaned_files")
def purge_orphaned_files(user_id: UUID) -> None:
    delete_orphaned_files(user_id)


@celery.task(name="default.sweep_orphaned_files")
def sweep_orphaned_files() -> None:
    for user_id in db.session.scalars(select(User.id)):
        enqueue_after_commit("default.purge_orphaned_files", user_id)
    db.session.commit()


schedule_periodic_task("default.sweep_orphaned_files", timedelta(days=1))
schedule_periodic_task("send.sweep_deliveries", timedelta(seconds=10))
schedule_periodic_task("default.purge_uploads", timedelta(hours=6))
