from collections.abc import Mapping

from django.db import connection
from psycopg import sql

BATCH_SIZE = 2_000


class CopyWriter:
    """Writes rows with COPY, in batches because a connection runs one COPY at a time.

    Every row must have the same columns in the same order.
    """

    def __init__(self, table_name: str, **constant_columns: object) -> None:
        self.row_count = 0
        self._table_name = table_name
        self._constant_columns = constant_columns
        self._rows: list[dict[str, object]] = []

    def write_row(self, row: Mapping[str, object]) -> None:
        self._rows.append({**self._constant_columns, **row})
        self.row_count += 1
        if len(self._rows) >= BATCH_SIZE:
            self.flush()

    def flush(self) -> None:
        if not self._rows:
            return
        statement = sql.SQL("COPY {table} ({columns}) FROM STDIN").format(
            table=sql.Identifier(self._table_name),
            columns=sql.SQL(", ").join(map(sql.Identifier, self._rows[0])),
        )
        with connection.cursor() as cursor, cursor.copy(statement) as copy:
            for row in self._rows:
                copy.write_row(list(row.values()))
        self._rows.clear()
