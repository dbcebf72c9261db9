from typing import Annotated

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.ext.associationproxy import AssociationProxy, association_proxy
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ortak.companies.models import Company, CompanyId
from ortak.database import ClientId, Code, CreationTime, LongText, Model, Name, Price, PrimaryKey, Quantity
from ortak.media.models import MediaId
from ortak.rows import pack_row

# `removed` is a moderator's decision or a deletion; unlike `hidden`, the company cannot undo it.
PRODUCT_STATUSES = ("active", "hidden", "removed")

ProductId = Annotated[int, mapped_column(BigInteger, ForeignKey("products.id"))]


class ProductPhoto(Model):
    __tablename__ = "product_photos"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    media_id: Mapped[MediaId]


class ProductExportCountry(Model):
    __tablename__ = "product_export_countries"

    product_id: Mapped[ProductId] = mapped_column(primary_key=True)
    country: Mapped[Code] = mapped_column(primary_key=True)


class Product(Model):
    __tablename__ = "products"
    __table_args__ = (
        UniqueConstraint("company_id", "client_id"),
        CheckConstraint("price_min <= price_max", name="price_range"),
        CheckConstraint("moq > 0", name="moq"),
        Index(None, "company_id", "status", "id"),
    )

    id: Mapped[PrimaryKey]
    company_id: Mapped[CompanyId]
    client_id: Mapped[ClientId]
    title: Mapped[Name]
    description: Mapped[LongText] = mapped_column(default="")
    source_lang: Mapped[Code] = mapped_column(default="en")
    sector: Mapped[Code]
    hs_code: Mapped[str | None] = mapped_column(String(12))
    moq: Mapped[Quantity]
    unit: Mapped[Code]
    price_min: Mapped[Price | None]
    price_max: Mapped[Price | None]
    currency: Mapped[Code]
    status: Mapped[Code] = mapped_column(default="active")
    # A copy of the first photo's id, so that a grid needs no join to the photos.
    cover_photo_id: Mapped[MediaId | None]
    created_at: Mapped[CreationTime]
    # Set from the closing of the company until a task has erased this product's text and photos.
    is_purge_due: Mapped[bool] = mapped_column(default=False, index=True)

    company: Mapped[Company] = relationship()
    photo_rows: Mapped[list[ProductPhoto]] = relationship(cascade="all, delete-orphan", order_by=ProductPhoto.position)
    export_country_rows: Mapped[list[ProductExportCountry]] = relationship(cascade="all, delete-orphan")
    export_countries: AssociationProxy[list[str]] = association_proxy(
        "export_country_rows", "country", creator=lambda country: ProductExportCountry(country=country)
    )

    @property
    def texts(self) -> dict[str, str]:
        return {"title": self.title, "description": self.description}

    @property
    def photo_ids(self) -> list[str]:
        return [row.media_id for row in self.photo_rows]


# What ProductSummarySchema reads.
PRODUCT_SUMMARY_COLUMNS = (
    Product.company_id,
    Product.title,
    Product.moq,
    Product.unit,
    Product.price_min,
    Product.price_max,
    Product.currency,
    Product.status,
    Product.cover_photo_id,
)
PRODUCT_SUMMARY = pack_row(Product.id, *PRODUCT_SUMMARY_COLUMNS)
