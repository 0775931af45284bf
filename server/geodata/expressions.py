"""ORM expressions for PostgreSQL's built-in geometric types and text search operators."""

from django.db.models import BooleanField, Field, FloatField, Func, Value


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


class Matches(Func):
    """Casts `query` to tsquery, because to_tsquery would split a word such as `1e5x` again."""

    template = "(%(expressions)s::tsquery)"
    arg_joiner = " @@ "
    output_field = BooleanField()

    def __init__(self, column: str, query: str) -> None:
        super().__init__(column, Value(query))


class MatchesWithoutIndex(Matches):
    template = "ts_match_vq(%(expressions)s::tsquery)"
    arg_joiner = ", "
