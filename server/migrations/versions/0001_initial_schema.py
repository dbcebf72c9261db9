"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_codes",
        sa.Column("recipient_hash", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("code_hash", sa.String(length=64, collation="utf8mb4_bin"), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_used_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("recipient_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_auth_codes_last_used_at"), "auth_codes", ["last_used_at"], unique=False)
    op.create_table(
        "media",
        sa.Column("id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("uploader_id", sa.BigInteger(), nullable=True),
        sa.Column("purpose", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("mime_type", sa.String(length=100), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("thumbnail_mime_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("delete_after", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("reference_count >= 0", name=op.f("ck_media_reference_count")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_media_delete_after"), "media", ["delete_after"], unique=False)
    op.create_index(op.f("ix_media_uploader_id"), "media", ["uploader_id"], unique=False)
    op.create_table(
        "rate_snapshots",
        sa.Column("timestamp", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("rates", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("timestamp"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "search_documents",
        sa.Column("index_name", sa.String(length=16, collation="ascii_bin"), nullable=False),
        sa.Column("record_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("terms", sa.Text(collation="ascii_bin"), nullable=False),
        sa.PrimaryKeyConstraint("index_name", "record_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "search_postings",
        sa.Column("index_name", sa.String(length=16, collation="ascii_bin"), nullable=False),
        sa.Column("term", sa.String(length=48, collation="ascii_bin"), nullable=False),
        sa.Column("negated_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("index_name", "term", "negated_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "translations",
        sa.Column("source_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("source_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("language", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("texts", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("source_type", "source_id", "language"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("logo_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("cover_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("city", sa.String(length=120), nullable=False),
        sa.Column("tax_number", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("verification", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("verified_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("active_product_count", sa.Integer(), nullable=False),
        sa.Column("awarded_deal_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("hidden_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["cover_id"], ["media.id"], name=op.f("fk_companies_cover_id")),
        sa.ForeignKeyConstraint(["logo_id"], ["media.id"], name=op.f("fk_companies_logo_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_companies_tax_number"), "companies", ["tax_number"], unique=False)
    op.create_table(
        "organisations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("kind", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("city", sa.String(length=120), nullable=False),
        sa.Column("logo_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("hidden_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["logo_id"], ["media.id"], name=op.f("fk_organisations_logo_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("client_id", name=op.f("uq_organisations_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_organisations_decided_at_submitted_at"), "organisations", ["decided_at", "submitted_at"], unique=False
    )
    op.create_table(
        "company_export_countries",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("product_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_company_export_countries_company_id")),
        sa.PrimaryKeyConstraint("company_id", "country"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "company_sectors",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("sector", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_company_sectors_company_id")),
        sa.PrimaryKeyConstraint("company_id", "sector"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_company_sectors_sector_company_id"), "company_sectors", ["sector", "company_id"], unique=False
    )
    op.create_table(
        "new_suppliers",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_new_suppliers_company_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "products",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sector", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("hs_code", sa.String(length=12), nullable=True),
        sa.Column("moq", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("unit", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("price_min", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("price_max", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("currency", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("status", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("cover_photo_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_purge_due", sa.Boolean(), nullable=False),
        sa.CheckConstraint("moq > 0", name=op.f("ck_products_moq")),
        sa.CheckConstraint("price_min <= price_max", name=op.f("ck_products_price_range")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_products_company_id")),
        sa.ForeignKeyConstraint(["cover_photo_id"], ["media.id"], name=op.f("fk_products_cover_photo_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_products_company_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_products_company_id_status_id"), "products", ["company_id", "status", "id"], unique=False)
    op.create_index(op.f("ix_products_is_purge_due"), "products", ["is_purge_due"], unique=False)
    op.create_table(
        "reindex_jobs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("last_product_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_reindex_jobs_company_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "supplier_listings",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("sector", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column("last_matched_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_supplier_listings_company_id")),
        sa.PrimaryKeyConstraint("company_id", "sector", "country"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        "ix_supplier_listings_order",
        "supplier_listings",
        ["sector", "country", "priority", "last_matched_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("phone", sa.String(length=16, collation="utf8mb4_bin"), nullable=True),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=True),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("photo_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("city", sa.String(length=120), nullable=True),
        sa.Column("lat", sa.Numeric(precision=4, scale=2), nullable=True),
        sa.Column("lng", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("language", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("base_currency", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("muted_categories", sa.JSON(), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=True),
        sa.Column("company_role", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("company_joined_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("company_name", sa.String(length=120), nullable=True),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("expert_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("suspended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deletion_requested_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.CheckConstraint("(company_id IS NULL) = (company_role IS NULL)", name=op.f("ck_users_company_role")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["media.id"], name=op.f("fk_users_photo_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_users_company_id_company_role"), "users", ["company_id", "company_role"], unique=False)
    op.create_index(op.f("ix_users_suspended_at"), "users", ["suspended_at"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.BigInteger(), nullable=False),
        sa.Column("blocked_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_members")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_blocks_blocked_id_blocker_id"), "blocks", ["blocked_id", "blocker_id"], unique=False)
    op.create_index(op.f("ix_blocks_blocker_id_created_at"), "blocks", ["blocker_id", "created_at"], unique=False)
    op.create_table(
        "connections",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("from_id", sa.BigInteger(), nullable=False),
        sa.Column("to_id", sa.BigInteger(), nullable=False),
        sa.Column("lower_id", sa.BigInteger(), nullable=False),
        sa.Column("higher_id", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("from_id <> to_id", name=op.f("ck_connections_distinct_members")),
        sa.CheckConstraint(
            "lower_id = LEAST(from_id, to_id) AND higher_id = GREATEST(from_id, to_id)",
            name=op.f("ck_connections_pair"),
        ),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_connections_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_connections_to_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("lower_id", "higher_id", name=op.f("uq_connections_lower_id_higher_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_connections_from_id_status_at"), "connections", ["from_id", "status", "at"], unique=False)
    op.create_index(op.f("ix_connections_to_id_status_at"), "connections", ["to_id", "status", "at"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("first_member_id", sa.BigInteger(), nullable=False),
        sa.Column("second_member_id", sa.BigInteger(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("has_product_enquiry", sa.Boolean(), nullable=False),
        sa.CheckConstraint("first_member_id < second_member_id", name=op.f("ck_conversations_member_order")),
        sa.ForeignKeyConstraint(["first_member_id"], ["users.id"], name=op.f("fk_conversations_first_member_id")),
        sa.ForeignKeyConstraint(["second_member_id"], ["users.id"], name=op.f("fk_conversations_second_member_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "first_member_id", "second_member_id", name=op.f("uq_conversations_first_member_id_second_member_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("used_token_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("push_token", sa.String(length=512, collation="utf8mb4_bin"), nullable=True),
        sa.Column("refreshed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_device_sessions_refreshed_at"), "device_sessions", ["refreshed_at"], unique=False)
    op.create_index(op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False)
    op.create_table(
        "expert_profiles",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_expert_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_expert_profiles_decided_at_submitted_at"),
        "expert_profiles",
        ["decided_at", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "indexed_titles",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("translate_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_indexed_titles_product_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("product_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_indexed_titles_translate_at"), "indexed_titles", ["translate_at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("actor_id", sa.BigInteger(), nullable=True),
        sa.Column("kind", sa.String(length=64), nullable=False),
        sa.Column("parameters", sa.JSON(), nullable=False),
        sa.Column("link", sa.String(length=200), nullable=False),
        sa.Column("read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False)
    op.create_index(op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False)
    op.create_index(op.f("ix_notifications_user_id_read_at"), "notifications", ["user_id", "read_at"], unique=False)
    op.create_table(
        "organisation_join_requests",
        sa.Column("organisation_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_organisation_join_requests_organisation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_organisation_join_requests_user_id")),
        sa.PrimaryKeyConstraint("organisation_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_organisation_join_requests_organisation_id_created_at"),
        "organisation_join_requests",
        ["organisation_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "organisation_memberships",
        sa.Column("organisation_id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("role", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("joined_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_organisation_memberships_organisation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_organisation_memberships_user_id")),
        sa.PrimaryKeyConstraint("organisation_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_organisation_memberships_organisation_id_joined_at"),
        "organisation_memberships",
        ["organisation_id", "joined_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_organisation_memberships_organisation_id_role_joined_at"),
        "organisation_memberships",
        ["organisation_id", "role", "joined_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_organisation_memberships_user_id_joined_at"),
        "organisation_memberships",
        ["user_id", "joined_at"],
        unique=False,
    )
    op.create_table(
        "pending_purges",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_pending_purges_company_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pending_purges_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("organisation_id", sa.BigInteger(), nullable=True),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("kind", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sectors", sa.JSON(), nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.CheckConstraint("is_public OR organisation_id IS NOT NULL", name=op.f("ck_posts_audience")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["organisation_id"], ["organisations.id"], name=op.f("fk_posts_organisation_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("author_id", "client_id", name=op.f("uq_posts_author_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_posts_expires_at"), "posts", ["expires_at"], unique=False)
    op.create_table(
        "product_export_countries",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_product_export_countries_product_id")),
        sa.PrimaryKeyConstraint("product_id", "country"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "product_photos",
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_product_photos_media_id")),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], name=op.f("fk_product_photos_product_id")),
        sa.PrimaryKeyConstraint("product_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "report_cases",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("target_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("target_id", sa.BigInteger(), nullable=False),
        sa.Column("open_target_id", sa.BigInteger(), nullable=True),
        sa.Column("status", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=True),
        sa.Column("company_id", sa.BigInteger(), nullable=True),
        sa.Column("first_reason", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_report_cases_author_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_report_cases_company_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("target_type", "open_target_id", name=op.f("uq_report_cases_target_type_open_target_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_report_cases_author_id"), "report_cases", ["author_id"], unique=False)
    op.create_index(op.f("ix_report_cases_status_id"), "report_cases", ["status", "id"], unique=False)
    op.create_table(
        "requests",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("stage", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("sector", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=True),
        sa.Column("unit", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("target_price", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("currency", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("delivery_country", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("preferred_company_id", sa.BigInteger(), nullable=True),
        sa.Column("match_count", sa.Integer(), nullable=False),
        sa.Column("offer_count", sa.Integer(), nullable=False),
        sa.Column("undecided_offer_count", sa.Integer(), nullable=False),
        sa.Column("sent_offer_count", sa.Integer(), nullable=False),
        sa.Column("lowest_price", sa.Numeric(precision=16, scale=4), nullable=True),
        sa.Column("lowest_price_currency", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("published_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reminded_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.CheckConstraint("status = 'draft' OR expires_at IS NOT NULL", name=op.f("ck_requests_published_deadline")),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_requests_quantity")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_requests_company_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_requests_owner_id")),
        sa.ForeignKeyConstraint(
            ["preferred_company_id"], ["companies.id"], name=op.f("fk_requests_preferred_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_requests_company_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_requests_company_id_stage_updated_at"), "requests", ["company_id", "stage", "updated_at"], unique=False
    )
    op.create_index(op.f("ix_requests_stage_expires_at"), "requests", ["stage", "expires_at"], unique=False)
    op.create_index(
        op.f("ix_requests_stage_sector_match_count"), "requests", ["stage", "sector", "match_count"], unique=False
    )
    op.create_index(
        op.f("ix_requests_status_reminded_at_expires_at"),
        "requests",
        ["status", "reminded_at", "expires_at"],
        unique=False,
    )
    op.create_table(
        "saved_products",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("product_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_saved_products_product_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_products_user_id")),
        sa.PrimaryKeyConstraint("user_id", "product_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_saved_products_user_id_created_at"), "saved_products", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "team_invitations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("invitee_id", sa.BigInteger(), nullable=False),
        sa.Column("inviter_id", sa.BigInteger(), nullable=False),
        sa.Column("role", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_team_invitations_company_id")),
        sa.ForeignKeyConstraint(["invitee_id"], ["users.id"], name=op.f("fk_team_invitations_invitee_id")),
        sa.ForeignKeyConstraint(["inviter_id"], ["users.id"], name=op.f("fk_team_invitations_inviter_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "invitee_id", name=op.f("uq_team_invitations_company_id_invitee_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_team_invitations_company_id_id"), "team_invitations", ["company_id", "id"], unique=False)
    op.create_index(op.f("ix_team_invitations_invitee_id_id"), "team_invitations", ["invitee_id", "id"], unique=False)
    op.create_table(
        "user_sectors",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("sector", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sectors_user_id")),
        sa.PrimaryKeyConstraint("user_id", "sector"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "verification_cases",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("submitter_id", sa.BigInteger(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_verification_cases_company_id")),
        sa.ForeignKeyConstraint(["submitter_id"], ["users.id"], name=op.f("fk_verification_cases_submitter_id")),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_verification_cases_decided_at_submitted_at"),
        "verification_cases",
        ["decided_at", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "calls",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("conversation_id", sa.BigInteger(), nullable=False),
        sa.Column("caller_id", sa.BigInteger(), nullable=False),
        sa.Column("callee_id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("kind", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("state", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("was_busy", sa.Boolean(), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.CheckConstraint("(expires_at IS NULL) = (ended_at IS NOT NULL)", name=op.f("ck_calls_live_call_expires")),
        sa.ForeignKeyConstraint(["callee_id"], ["users.id"], name=op.f("fk_calls_callee_id")),
        sa.ForeignKeyConstraint(["caller_id"], ["users.id"], name=op.f("fk_calls_caller_id")),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], name=op.f("fk_calls_conversation_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("caller_id", "client_id", name=op.f("uq_calls_caller_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_calls_expires_at"), "calls", ["expires_at"], unique=False)
    op.create_table(
        "contacts",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("contact_id", sa.BigInteger(), nullable=False),
        sa.Column("connection_id", sa.BigInteger(), nullable=False),
        sa.Column("connected_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_contacts_connection_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["contact_id"], ["users.id"], name=op.f("fk_contacts_contact_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_contacts_user_id")),
        sa.PrimaryKeyConstraint("user_id", "contact_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_contacts_user_id_connected_at"), "contacts", ["user_id", "connected_at"], unique=False)
    op.create_table(
        "conversation_participants",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("peer_id", sa.BigInteger(), nullable=False),
        sa.Column("conversation_id", sa.BigInteger(), nullable=False),
        sa.Column("last_message_id", sa.BigInteger(), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("has_unread", sa.Boolean(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("peer_read_sequence", sa.Integer(), nullable=False),
        sa.CheckConstraint("has_unread = (unread_count > 0)", name=op.f("ck_conversation_participants_has_unread")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_conversation_participants_conversation_id")
        ),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_conversation_participants_peer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_conversation_participants_user_id")),
        sa.PrimaryKeyConstraint("user_id", "peer_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_conversation_participants_user_id_has_unread_last_message_id"),
        "conversation_participants",
        ["user_id", "has_unread", "last_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversation_participants_user_id_last_message_id"),
        "conversation_participants",
        ["user_id", "last_message_id"],
        unique=False,
    )
    op.create_table(
        "expert_certificates",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_expert_certificates_media_id")),
        sa.ForeignKeyConstraint(["user_id"], ["expert_profiles.user_id"], name=op.f("fk_expert_certificates_user_id")),
        sa.PrimaryKeyConstraint("user_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "expert_countries",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("country", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["expert_profiles.user_id"], name=op.f("fk_expert_countries_user_id")),
        sa.PrimaryKeyConstraint("user_id", "country"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "expert_languages",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("language", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["expert_profiles.user_id"], name=op.f("fk_expert_languages_user_id")),
        sa.PrimaryKeyConstraint("user_id", "language"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "feed_entries",
        sa.Column("feed", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("stream", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("post_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_feed_entries_post_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("feed", "stream", "post_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("conversation_id", sa.BigInteger(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.BigInteger(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=True),
        sa.Column("type", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("ref_id", sa.BigInteger(), nullable=True),
        sa.Column("call_kind", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("call_outcome", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.Column("call_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("counts_as_unread", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_messages_media_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_messages_sender_id_is_removed"), "messages", ["sender_id", "is_removed"], unique=False)
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("moderator_id", sa.BigInteger(), nullable=True),
        sa.Column("category", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("outcome", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("member_id", sa.BigInteger(), nullable=True),
        sa.Column("company_id", sa.BigInteger(), nullable=True),
        sa.Column("organisation_id", sa.BigInteger(), nullable=True),
        sa.Column("report_case_id", sa.BigInteger(), nullable=True),
        sa.Column("target_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_moderation_decisions_company_id")),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], name=op.f("fk_moderation_decisions_member_id")),
        sa.ForeignKeyConstraint(["moderator_id"], ["users.id"], name=op.f("fk_moderation_decisions_moderator_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_moderation_decisions_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["report_case_id"],
            ["report_cases.id"],
            name=op.f("fk_moderation_decisions_report_case_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_moderation_decisions_category_id"), "moderation_decisions", ["category", "id"], unique=False
    )
    op.create_index(op.f("ix_moderation_decisions_member_id"), "moderation_decisions", ["member_id"], unique=False)
    op.create_index(
        op.f("ix_moderation_decisions_moderator_id"), "moderation_decisions", ["moderator_id"], unique=False
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("buyer_company_id", sa.BigInteger(), nullable=False),
        sa.Column("supplier_company_id", sa.BigInteger(), nullable=False),
        sa.Column("supplier_contact_id", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("stage", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("revision_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("decided_by_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["buyer_company_id"], ["companies.id"], name=op.f("fk_offers_buyer_company_id")),
        sa.ForeignKeyConstraint(["decided_by_id"], ["users.id"], name=op.f("fk_offers_decided_by_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_offers_request_id")),
        sa.ForeignKeyConstraint(["supplier_company_id"], ["companies.id"], name=op.f("fk_offers_supplier_company_id")),
        sa.ForeignKeyConstraint(["supplier_contact_id"], ["users.id"], name=op.f("fk_offers_supplier_contact_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("request_id", "position", name=op.f("uq_offers_request_id_position")),
        sa.UniqueConstraint("request_id", "supplier_company_id", name=op.f("uq_offers_request_id_supplier_company_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_offers_buyer_company_id_supplier_company_id"),
        "offers",
        ["buyer_company_id", "supplier_company_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_offers_supplier_company_id_stage_updated_at"),
        "offers",
        ["supplier_company_id", "stage", "updated_at"],
        unique=False,
    )
    op.create_table(
        "post_attachments",
        sa.Column("post_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_post_attachments_media_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_attachments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "report_snapshots",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("case_id", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("delete_after", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["case_id"], ["report_cases.id"], name=op.f("fk_report_snapshots_case_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_report_snapshots_case_id"), "report_snapshots", ["case_id"], unique=False)
    op.create_index(op.f("ix_report_snapshots_delete_after"), "report_snapshots", ["delete_after"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("case_id", sa.BigInteger(), nullable=False),
        sa.Column("target_type", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("target_id", sa.BigInteger(), nullable=False),
        sa.Column("reporter_id", sa.BigInteger(), nullable=True),
        sa.Column("reason", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["case_id"], ["report_cases.id"], name=op.f("fk_reports_case_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "reporter_id", "target_type", "target_id", name=op.f("uq_reports_reporter_id_target_type_target_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_reports_case_id"), "reports", ["case_id"], unique=False)
    op.create_table(
        "request_attachments",
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_request_attachments_media_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_request_attachments_request_id")),
        sa.PrimaryKeyConstraint("request_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "request_matches",
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("stage", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("is_new", sa.Boolean(), nullable=False),
        sa.Column("matched_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_request_matches_company_id")),
        sa.ForeignKeyConstraint(["request_id"], ["requests.id"], name=op.f("fk_request_matches_request_id")),
        sa.PrimaryKeyConstraint("request_id", "company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_request_matches_company_id_is_new_matched_at"),
        "request_matches",
        ["company_id", "is_new", "matched_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_request_matches_company_id_stage_matched_at"),
        "request_matches",
        ["company_id", "stage", "matched_at"],
        unique=False,
    )
    op.create_table(
        "story_views",
        sa.Column("viewer_id", sa.BigInteger(), nullable=False),
        sa.Column("post_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["post_id"], ["posts.id"], name=op.f("fk_story_views_post_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["viewer_id"], ["users.id"], name=op.f("fk_story_views_viewer_id")),
        sa.PrimaryKeyConstraint("viewer_id", "post_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "verification_documents",
        sa.Column("company_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["verification_cases.company_id"], name=op.f("fk_verification_documents_company_id")
        ),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_verification_documents_media_id")),
        sa.PrimaryKeyConstraint("company_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "call_participants",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("call_id", sa.BigInteger(), nullable=False),
        sa.Column("peer_id", sa.BigInteger(), nullable=False),
        sa.Column("is_live", sa.Boolean(), nullable=True),
        sa.Column("session_id", sa.BigInteger(), nullable=True),
        sa.Column("last_heartbeat_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_call_participants_peer_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")),
        sa.PrimaryKeyConstraint("user_id", "call_id"),
        sa.UniqueConstraint("user_id", "is_live", name=op.f("uq_call_participants_user_id_is_live")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "report_snapshot_files",
        sa.Column("snapshot_id", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("media_id", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(["media_id"], ["media.id"], name=op.f("fk_report_snapshot_files_media_id")),
        sa.ForeignKeyConstraint(
            ["snapshot_id"], ["report_snapshots.id"], name=op.f("fk_report_snapshot_files_snapshot_id")
        ),
        sa.PrimaryKeyConstraint("snapshot_id", "position"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "revisions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("offer_id", sa.BigInteger(), nullable=False),
        sa.Column("n", sa.Integer(), nullable=False),
        sa.Column("client_id", sa.String(length=36, collation="utf8mb4_bin"), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=False),
        sa.Column("side", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=16, scale=4), nullable=False),
        sa.Column("currency", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=15, scale=3), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=False),
        sa.Column("incoterm", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("incoterm_location", sa.String(length=120), nullable=False),
        sa.Column("payment_terms", sa.String(length=300), nullable=False),
        sa.Column("has_own_payment_terms", sa.Boolean(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("source_lang", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint(
            "unit_price > 0 AND quantity > 0 AND lead_time_days >= 0", name=op.f("ck_revisions_amounts")
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_revisions_author_id")),
        sa.ForeignKeyConstraint(["offer_id"], ["offers.id"], name=op.f("fk_revisions_offer_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("offer_id", "client_id", name=op.f("uq_revisions_offer_id_client_id")),
        sa.UniqueConstraint("offer_id", "n", name=op.f("uq_revisions_offer_id_n")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )


def downgrade() -> None:
    op.drop_table("revisions")
    op.drop_table("report_snapshot_files")
    op.drop_table("call_participants")
    op.drop_table("verification_documents")
    op.drop_table("story_views")
    op.drop_table("request_matches")
    op.drop_table("request_attachments")
    op.drop_table("reports")
    op.drop_table("report_snapshots")
    op.drop_table("post_attachments")
    op.drop_table("offers")
    op.drop_table("moderation_decisions")
    op.drop_table("messages")
    op.drop_table("feed_entries")
    op.drop_table("expert_languages")
    op.drop_table("expert_countries")
    op.drop_table("expert_certificates")
    op.drop_table("conversation_participants")
    op.drop_table("contacts")
    op.drop_table("calls")
    op.drop_table("verification_cases")
    op.drop_table("user_sectors")
    op.drop_table("team_invitations")
    op.drop_table("saved_products")
    op.drop_table("requests")
    op.drop_table("report_cases")
    op.drop_table("product_photos")
    op.drop_table("product_export_countries")
    op.drop_table("posts")
    op.drop_table("pending_purges")
    op.drop_table("organisation_memberships")
    op.drop_table("organisation_join_requests")
    op.drop_table("notifications")
    op.drop_table("indexed_titles")
    op.drop_table("expert_profiles")
    op.drop_table("device_sessions")
    op.drop_table("conversations")
    op.drop_table("connections")
    op.drop_table("blocks")
    op.drop_table("users")
    op.drop_table("supplier_listings")
    op.drop_table("reindex_jobs")
    op.drop_table("products")
    op.drop_table("new_suppliers")
    op.drop_table("company_sectors")
    op.drop_table("company_export_countries")
    op.drop_table("organisations")
    op.drop_table("companies")
    op.drop_table("translations")
    op.drop_table("search_postings")
    op.drop_table("search_documents")
    op.drop_table("rate_snapshots")
    op.drop_table("media")
    op.drop_table("auth_codes")
