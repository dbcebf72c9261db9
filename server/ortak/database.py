"""The model base class, column types, and the transaction of one action."""

import logging
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import date, datetime
from decimal import Decimal
from functools import cache, partial
from typing import Annotated, Any, ParamSpec, TypeVar

from flask_sqlalchemy import SQLAlchemy
from kombu.exceptions import OperationalError as BrokerError
from pymysql.constants import ER, FIELD_TYPE
from pymysql.converters import conversions
from redis import RedisError
from sqlalchemy import (
    BigInteger,
    CursorResult,
    Executable,
    MetaData,
    Numeric,
    Select,
    String,
    Table,
    Text,
    bindparam,
    event,
    select,
)
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, mapped_column

from ortak.clock import get_utc_now
from ortak.errors import NotFoundError
from ortak.event_relay import batch_events
from ortak.pool import POOL_EVENTS
from ortak.reference import MAX_INTEGER_DIGITS, MAX_NAME_LENGTH, PRICE_DECIMALS, QUANTITY_DECIMALS

logger = logging.getLogger(__name__)

CHARSET = "utf8mb4"
COLLATION = "utf8mb4_unicode_520_ci"
BINARY_COLLATION = "utf8mb4_bin"
MAX_DEADLOCK_RETRY_COUNT = 2
# PyMySQL's own parsers of these two types take over ten times as long.
VALUE_CONVERTERS = {**conversions, FIELD_TYPE.DATETIME: datetime.fromisoformat, FIELD_TYPE.DATE: date.fromisoformat}

PrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
CreationTime = Annotated[datetime, mapped_column(default=get_utc_now)]
Name = Annotated[str, mapped_column(String(MAX_NAME_LENGTH))]
LongText = Annotated[str, mapped_column(Text)]
Code = Annotated[str, mapped_column(String(32, collation=BINARY_COLLATION))]
ClientId = Annotated[str, mapped_column(String(36, collation=BINARY_COLLATION))]
Price = Annotated[Decimal, mapped_column(Numeric(MAX_INTEGER_DIGITS + PRICE_DECIMALS, PRICE_DECIMALS))]
Quantity = Annotated[Decimal, mapped_column(Numeric(MAX_INTEGER_DIGITS + QUANTITY_DECIMALS, QUANTITY_DECIMALS))]


class Model(DeclarativeBase):
    type_annotation_map = {datetime: DATETIME(fsp=6)}  # noqa: RUF012
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )


@event.listens_for(Table, "after_parent_attach")
def _set_table_collation(table: Table, _metadata: MetaData) -> None:
    table.dialect_kwargs.update(mysql_charset=CHARSET, mysql_collate=COLLATION)


db = SQLAlchemy(
    metadata=Model.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        # A query after a row lock must see what the lock's previous holder committed.
        "isolation_level": "READ COMMITTED",
        "pool_events": POOL_EVENTS,
        # No overflow: opening a connection blocks the process for about 35 ms, just when it is busiest.
        "pool_size": 20,
        "max_overflow": 0,
        "pool_timeout": 10,
        # The session ends every transaction itself, so the pool's extra rollback is redundant.
        "pool_reset_on_return": None,
        # Parameters hold members' text and must not reach the log through an exception.
        "hide_parameters": True,
        "connect_args": {"charset": CHARSET, "connect_timeout": 5, "conv": VALUE_CONVERTERS},
    },
)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
ModelType = TypeVar("ModelType", bound=Model)


@contextmanager
def transaction() -> Iterator[None]:
    """Commit on success and roll back on an exception."""
    try:
        yield
        commit()
    except BaseException:
        db.session.info.pop("callbacks", None)
        db.session.rollback()
        raise


def run_in_transaction(action: Callable[[], Result]) -> Result:
    """Run a route, socket event or task. If MySQL undoes all of it to resolve a deadlock, run it again."""
    db.session.info["has_committed"] = False
    for _ in range(MAX_DEADLOCK_RETRY_COUNT):
        try:
            with transaction():
                return action()
        except OperationalError as error:
            is_deadlock = error.orig is not None and error.orig.args[0] == ER.LOCK_DEADLOCK
            if not is_deadlock or db.session.info["has_committed"]:
                raise
            logger.warning("Repeating a transaction after a deadlock in: %s", error.statement)
    with transaction():
        return action()


def commit() -> None:
    """Commit, release the connection and run the callbacks. Services call it only before slow I/O."""
    db.session.commit()
    db.session.info["has_committed"] = True
    with batch_events():
        for callback in db.session.info.pop("callbacks", []):
            try:
                callback()
            except (RedisError, BrokerError):
                # The action is stored, so it must not be reported as failed. Clients resynchronise from MySQL.
                logger.exception("An after-commit callback could not reach Redis.")


def run_after_commit(function: Callable[Parameters, Any], *args: Parameters.args, **kwargs: Parameters.kwargs) -> None:
    db.session.info.setdefault("callbacks", []).append(partial(function, *args, **kwargs))


def run_statement(
    statement: Executable, parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]]
) -> CursorResult[*tuple[Any, ...]]:
    """Flush, and run a statement that loads no mapped object, without the cost of the ORM.

    A write does not update the objects that the session already holds.
    """
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters)


def get_record(model: type[ModelType], record_id: int | str, *, lock: bool = False) -> ModelType:
    """Return the row or raise NotFoundError. With `lock`, reload it and hold it until the commit."""
    record: ModelType | None
    if lock:
        record = db.session.execute(_select_locked(model), {"record_id": record_id}).unique().scalar()
    else:
        record = db.session.get(model, record_id)
    if record is None:
        raise NotFoundError(model.__name__, record_id)
    return record


@cache
def _select_locked(model: type[Model]) -> Select[Any]:
    (primary_key,) = model.__table__.primary_key
    statement = select(model).where(primary_key == bindparam("record_id"))
    return statement.with_for_update().execution_options(populate_existing=True)


def assign_attributes(record: Model, values: dict[str, Any]) -> None:
    for name, value in values.items():
        setattr(record, name, value)
