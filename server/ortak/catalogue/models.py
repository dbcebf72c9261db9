from datetime import datetime
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from ortak.companies.models import CompanyId
from ortak.database import Code, CreationTime, Model, Name, PrimaryKey
from ortak.users.models import UserId

ProductKey = Annotated[int, mapped_column(BigInteger, ForeignKey("products.id", ondelete="CASCADE"), primary_key=True)]


class SavedProduct(Model):
    __tablename__ = "saved_products"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    product_id: Mapped[ProductKey]
    created_at: Mapped[CreationTime]


class IndexedTitle(Model):
    """The title that a product's stored title translations belong to."""

    __tablename__ = "indexed_titles"

    product_id: Mapped[ProductKey]
    title: Mapped[Name]
    source_lang: Mapped[Code]
    # When the next attempt is due. Null once the title is indexed in every language.
    translate_at: Mapped[datetime | None] = mapped_column(index=True)


class ReindexJob(Model):
    """A company whose products after `last_product_id` still have its former country, badge or visibility."""

    __tablename__ = "reindex_jobs"

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    last_product_id: Mapped[int] = mapped_column(BigInteger, default=0)
