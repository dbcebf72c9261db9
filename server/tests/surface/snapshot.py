from sqlalchemy import select, text

from ortak.database import Model, db
from ortak.redis_client import get_redis


class Snapshot:
    """A copy of every table, which restores much faster than the records can be created again."""

    def __init__(self):
        self.rows = {name: _read_rows(table) for name, table in Model.metadata.tables.items()}
        self.checksums = _compute_checksums()

    def restore(self):
        """Undo all changes, reset the rate limits, and return the names of the tables that had changed."""
        changed_names = [name for name, checksum in _compute_checksums().items() if checksum != self.checksums[name]]
        if changed_names:
            db.session.execute(text("SET foreign_key_checks = 0"))
            for name in changed_names:
                self._restore_table(Model.metadata.tables[name])
            db.session.execute(text("SET foreign_key_checks = 1"))
        db.session.commit()
        get_redis().flushdb()
        return changed_names

    def _restore_table(self, table):
        db.session.execute(table.delete())
        if self.rows[table.name]:
            db.session.execute(table.insert(), self.rows[table.name])


def _read_rows(table):
    stored_columns = [column for column in table.columns if column.computed is None]
    return [dict(row) for row in db.session.execute(select(*stored_columns)).mappings()]


def _compute_checksums():
    rows = db.session.execute(text(f"CHECKSUM TABLE {', '.join(Model.metadata.tables)}"))
    return {name.partition(".")[2]: checksum for name, checksum in rows}
