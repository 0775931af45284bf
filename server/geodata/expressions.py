"""ORM expressions for PostgreSQL's built-in geometric types and text search operators."""

from django.contrib.postgres.search import SearchQueryField
from django.db.models import BooleanField, Field, FloatField, Func


class Point(Func):
    function = "point"
    output_field = Field()


class Box(Func):
    function = "box"
    output_field = Field()


class LineSegment(Func):
    function = "lseg"
    output_field = Field()


class BinaryOperator(Func):
    template = "(%(expressions)s)"
    arity = 2


class Distance(BinaryOperator):
    arg_joiner = " <-> "
    output_field = FloatField()


class Overlaps(BinaryOperator):
    arg_joiner = " && "
    output_field = BooleanField()


class IsInside(BinaryOperator):
    arg_joiner = " <@ "
    output_field = BooleanField()


class Matches(BinaryOperator):
    arg_joiner = " @@ "
    output_field = BooleanField()


class LiteralQuery(Func):
    """A tsquery that bypasses PostgreSQL's parser, which would split a word such as `1e5x`."""

    template = "%(expressions)s::tsquery"
    output_field = SearchQueryField()
