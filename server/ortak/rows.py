"""Reading records as named tuples, which cost a fraction of mapped objects.

PyMySQL decodes every column and every value in Python. So MySQL packs a row into one JSON array, and orjson decodes it.
"""

from collections import namedtuple
from collections.abc import Callable
from datetime import date, datetime
from decimal import Decimal
from inspect import getmembers_static
from typing import Any

import orjson
from sqlalchemy import ColumnElement, Dialect, Integer, SQLColumnExpression, String, TypeDecorator, cast, func, select
from sqlalchemy.orm import QueryableAttribute
from sqlalchemy.types import TypeEngine

# What `pack_row` selects: a named tuple that also has the properties of its model.
Row = Any
Decoder = Callable[[Any], Any]

DECODER_BY_TYPE: dict[type, Decoder] = {
    bool: bool,
    date: date.fromisoformat,
    datetime: datetime.fromisoformat,
    Decimal: Decimal,
    float: float,
}
# A JSON number would change the digits of a fraction, and MariaDB writes the result of EXISTS as a JSON string.
CAST_BY_TYPE: dict[type, TypeEngine[Any]] = {bool: Integer(), Decimal: String(), float: String()}


class PackedType(TypeDecorator[Any]):
    """The type of a JSON value that `decode` turns into a row or a list."""

    impl = String
    cache_ok = True

    def __init__(self, decode: Decoder) -> None:
        super().__init__()
        self.decode = decode

    def process_result_value(self, value: str | None, dialect: Dialect) -> Any:
        return None if value is None else self.decode(orjson.loads(value))


def pack_row(
    key_column: QueryableAttribute[Any], *columns: QueryableAttribute[Any], **expressions: SQLColumnExpression[Any]
) -> ColumnElement[Row]:
    """Return one SQL value for a row of the columns and the named `expressions`, which may be packed rows too.

    The row has the properties of the model of `key_column`. It is None where an outer join leaves that column null.
    """
    expression_by_name = {column.key: column for column in (key_column, *columns)} | expressions
    row_type = _create_row_type(key_column.parent.class_, list(expression_by_name))
    value_decoders = [_find_decoder(expression) for expression in expression_by_name.values()]
    indexed_decoders = [(index, decode) for index, decode in enumerate(value_decoders) if decode]

    def decode_row(values: list[Any]) -> Row:
        if values[0] is None:
            return None
        for index, decode in indexed_decoders:
            if values[index] is not None:
                values[index] = decode(values[index])
        return row_type._make(values)

    return func.json_array(*map(_encode_value, expression_by_name.values()), type_=PackedType(decode_row))


def pack_list(
    item: SQLColumnExpression[Any], *conditions: ColumnElement[bool], order_by: QueryableAttribute[Any]
) -> ColumnElement[list[Any]]:
    """Return one SQL value for the list of `item`, a column or a packed row, of the children that meet `conditions`.

    `order_by` is a column of the child table that is unique among them.
    """
    entry = pack_row(order_by, item=item)
    decode_entry = _find_decoder(entry)
    assert decode_entry

    def decode_list(entries: list[Any]) -> list[Any]:
        # MySQL's JSON_ARRAYAGG takes no ORDER BY.
        return [decode_entry(values).item for values in sorted(entries)]

    entries = select(func.json_arrayagg(entry)).where(*conditions).scalar_subquery()
    return func.coalesce(entries, func.json_array(), type_=PackedType(decode_list))


def _create_row_type(model: type, field_names: list[str]) -> Any:
    properties = getmembers_static(model, lambda member: isinstance(member, property))
    namespace = {name: value for name, value in properties if name not in field_names}
    return type(f"{model.__name__}Row", (namedtuple("Row", field_names),), {"__slots__": (), **namespace})


def _find_decoder(expression: Any) -> Decoder | None:
    if isinstance(expression.type, PackedType):
        return expression.type.decode
    return DECODER_BY_TYPE.get(expression.type.python_type)


def _encode_value(expression: Any) -> SQLColumnExpression[Any]:
    cast_type = CAST_BY_TYPE.get(expression.type.python_type)
    return expression if cast_type is None else cast(expression, cast_type)
