import pytest
from sqlalchemy import select

from courlis.core.after_commit import run_after_commit
from courlis.core.database import db


@pytest.fixture
def callback_results(app):
    results = []
    db.session.execute(select(1))
    run_after_commit(lambda: results.append("called"))
    return results


def test_callback_runs_once_after_commit(callback_results):
    db.session.commit()
    db.session.commit()

    assert callback_results == ["called"]


def test_rollback_discards_the_callback(callback_results):
    db.session.rollback()
    db.session.commit()

    assert callback_results == []


def test_savepoint_release_does_not_run_the_callback(callback_results):
    db.session.begin_nested().commit()

    assert callback_results == []


def test_savepoint_rollback_keeps_the_callback(callback_results):
    db.session.begin_nested().rollback()
    db.session.commit()

    assert callback_results == ["called"]
