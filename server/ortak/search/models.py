from typing import Annotated

from sqlalchemy import BigInteger, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from ortak.database import Model

ASCII_COLLATION = "ascii_bin"

IndexName = Annotated[str, mapped_column(String(16, collation=ASCII_COLLATION), primary_key=True)]
RecordKey = Annotated[int, mapped_column(BigInteger, primary_key=True, autoincrement=False)]


class SearchDocument(Model):
    """All terms of one record, sorted, with a space before and after each."""

    __tablename__ = "search_documents"

    index_name: Mapped[IndexName]
    record_id: Mapped[RecordKey]
    terms: Mapped[str] = mapped_column(Text(collation=ASCII_COLLATION))


class SearchPosting(Model):
    """One term of one record. The id is negated so that key order is by term, then newest record first."""

    __tablename__ = "search_postings"

    index_name: Mapped[IndexName]
    term: Mapped[str] = mapped_column(String(48, collation=ASCII_COLLATION), primary_key=True)
    negated_id: Mapped[RecordKey]
