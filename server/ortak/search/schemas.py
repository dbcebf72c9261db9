from ortak.fields import Line
from ortak.pagination import PageQuerySchema


class SearchQuerySchema(PageQuerySchema):
    q = Line(load_default="")
