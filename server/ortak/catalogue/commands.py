import click
from flask.cli import AppGroup

from ortak.catalogue.indexing import INDEXER_BY_MODEL, reindex_records
from ortak.database import commit

BATCH_SIZE = 500

commands = AppGroup("catalogue", help="Maintain the search indexes of members, companies and products.")


@commands.command("rebuild-index")
def rebuild_index() -> None:
    """Index every record again. Search keeps working meanwhile."""
    for model in INDEXER_BY_MODEL:
        record_count = last_id = 0
        while record_ids := reindex_records(model, model.id > last_id, limit=BATCH_SIZE):
            commit()
            record_count += len(record_ids)
            last_id = record_ids[-1]
        click.echo(f"{model.__tablename__}: {record_count} records")
