from sqlalchemy import JSON, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import Model


class RateSnapshot(Model):
    """The units of each currency per USD, at `timestamp` in Unix seconds."""

    __tablename__ = "rate_snapshots"

    timestamp: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    rates: Mapped[dict[str, float]] = mapped_column(JSON)

    @property
    def base(self) -> str:
        return "USD"
