from datetime import date, timedelta

from sqlalchemy import Date, exists, func, select
from sqlalchemy.orm import aliased

from courlis.auth.models import User
from courlis.core.clock import get_current_time
from courlis.core.database import db
from courlis.crm.models import Deal, DealStage
from courlis.insights.schemas import MailActivity, MoneyTotal, MonthSummary
from courlis.mail.models import Message, MessageKind
from courlis.tracking.models import IS_COUNTED_EVENT, TrackingEvent
from courlis.tracking.scores import IS_DELIVERED_MESSAGE

MONTH_COUNT = 6
MAIL_ACTIVITY_WINDOW = timedelta(days=90)


def list_recent_months(today: date) -> list[date]:
    months = [today.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months


def summarize_won_months(user: User) -> list[MonthSummary]:
    today = get_current_time().astimezone(user.zone_info).date()
    summaries = {month: MonthSummary(month=month, totals=[]) for month in list_recent_months(today)}
    closing_month = (
        func.date_trunc("month", func.timezone(user.timezone, Deal.closed_at))
        .cast(Date)
        .label("closing_month")
    )
    statement = (
        select(closing_month, Deal.currency, func.sum(Deal.value))
        .where(Deal.user_id == user.id, Deal.stage == DealStage.WON)
        .group_by("closing_month", Deal.currency)
    )
    for month, currency, value in db.session.execute(statement):
        if month in summaries:
            summaries[month].totals.append(MoneyTotal(currency=currency, value=value))
    return list(summaries.values())


def measure_mail_activity(user: User) -> MailActivity:
    reply = aliased(Message)
    has_reply = exists().where(
        reply.thread_id == Message.thread_id,
        reply.sent_at > Message.sent_at,
        ~reply.sent_by_user,
        reply.kind == MessageKind.HUMAN,
    )
    # A click or a file view proves an open even when images are blocked.
    was_opened = exists().where(TrackingEvent.message_id == Message.id, IS_COUNTED_EVENT)
    thread_count = func.count(Message.thread_id.distinct())
    statement = select(
        func.count().filter(Message.tracked).label("tracked_message_count"),
        func.count().filter(Message.tracked, was_opened).label("opened_message_count"),
        thread_count.label("written_thread_count"),
        thread_count.filter(has_reply).label("answered_thread_count"),
    ).where(
        Message.user_id == user.id,
        Message.sent_by_user,
        Message.sent_at > get_current_time() - MAIL_ACTIVITY_WINDOW,
        IS_DELIVERED_MESSAGE,
    )
    return MailActivity.model_validate(db.session.execute(statement).one())
