import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.exc import OperationalError

from ortak.database import commit, db, get_record, run_after_commit, run_in_transaction
from ortak.users.models import User
from tests.support.factories import create_user


@pytest.fixture
def run_deadlock(app):
    """Runs two actions that lock two rows in opposite order, and returns their futures. Each first calls `prepare`."""
    user_ids = [create_user().id, create_user().id]
    db.session.commit()
    lock_events = {user_id: threading.Event() for user_id in user_ids}

    def run_action(prepare, first_id, second_id):
        def lock_both_users():
            prepare()
            get_record(User, first_id, lock=True)
            lock_events[first_id].set()
            lock_events[second_id].wait(timeout=30)
            return get_record(User, second_id, lock=True).id

        with app.app_context():
            return run_in_transaction(lock_both_users)

    def run_both_actions(prepare):
        with ThreadPoolExecutor(2) as executor:
            return [executor.submit(run_action, prepare, *ids) for ids in (user_ids, user_ids[::-1])]

    return run_both_actions


def test_action_that_loses_a_deadlock_is_run_again(run_deadlock):
    attempts = []

    futures = run_deadlock(lambda: attempts.append("attempt"))

    assert [future.exception() for future in futures] == [None, None]
    assert len(attempts) == 3


def test_side_effects_of_the_undone_attempt_are_dropped(run_deadlock):
    side_effects = []

    run_deadlock(lambda: run_after_commit(side_effects.append, "effect"))

    assert len(side_effects) == 2


def test_action_that_has_committed_a_part_is_not_run_again(run_deadlock):
    futures = run_deadlock(commit)

    assert {type(future.exception()) for future in futures} == {OperationalError, type(None)}
