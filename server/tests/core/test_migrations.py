import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect, text

from ortak.database import Model, db
from tests.support.factories import create_company


def test_migrations_have_one_head(app):
    assert len(ScriptDirectory(app.extensions["migrate"].directory).get_heads()) == 1


def test_migrations_match_the_models():
    assert compare_metadata(MigrationContext.configure(db.session.connection()), Model.metadata) == []


def test_migrations_run_down_and_up_again():
    flask_migrate.downgrade(revision="base")
    remaining_tables = inspect(db.engine).get_table_names()
    flask_migrate.upgrade()

    assert remaining_tables == ["alembic_version"]
    assert set(inspect(db.engine).get_table_names()) == {"alembic_version", *Model.metadata.tables}


def test_deal_counts_of_revision_0001_survive_the_upgrade():
    companies = [create_company(), create_company()]
    db.session.commit()
    flask_migrate.downgrade(revision="0001")
    db.session.execute(text("UPDATE companies SET awarded_deal_count = 7 WHERE id = :id"), {"id": companies[0].id})
    db.session.commit()

    flask_migrate.upgrade()

    assert [company.awarded_deal_count for company in companies] == [7, 0]
