"""Move the count of awarded deals out of the company's row."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "company_deal_counts",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("deal_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_company_deal_counts_company_id")),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.execute(
        "INSERT INTO company_deal_counts (company_id, deal_count)"
        " SELECT id, awarded_deal_count FROM companies WHERE awarded_deal_count > 0"
    )
    op.drop_column("companies", "awarded_deal_count")


def downgrade() -> None:
    op.add_column("companies", sa.Column("awarded_deal_count", sa.Integer(), nullable=False))
    op.execute("UPDATE companies JOIN company_deal_counts ON company_id = id SET awarded_deal_count = deal_count")
    op.drop_table("company_deal_counts")
