from sqlalchemy import JSON, BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import Code, Model


class Translation(Model):
    """All translatable fields of one record in one language."""

    __tablename__ = "translations"

    source_type: Mapped[Code] = mapped_column(primary_key=True)
    source_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    language: Mapped[Code] = mapped_column(primary_key=True)
    texts: Mapped[dict[str, str]] = mapped_column(JSON)
