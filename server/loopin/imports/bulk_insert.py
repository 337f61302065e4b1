import json
from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Table, Text, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert


def build_bulk_insert(table: Table, rows: Sequence[Mapping[str, Any]]) -> Insert:
    """Insert `rows`, in order, from one JSON parameter.

    With one execution per row, PostgreSQL spends most of its time preparing the table's generated
    columns and partial indexes.
    """
    names = list(rows[0])
    records = (
        func.json_to_recordset(cast(literal(json.dumps(rows, default=str), Text), JSON))
        .table_valued(*(column(name, table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    return insert(table).from_select(names, select(records))
