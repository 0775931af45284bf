"""Serializer fields shared by every app."""

import math
from enum import Enum
from typing import Any

from django.core.validators import RegexValidator
from rest_framework import serializers

SQUARE_CODE_PATTERN = r"[a-z]{2,16}\.[a-z]{2,16}\.[1-9][0-9]?\.[A-Z]{2}[0-9]{3}"
SQUARE_CODE_MAX_LENGTH = 42


class TextField(serializers.CharField):
    """A trimmed JSON string. CharField itself rejects NUL and lone surrogates."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class SquareCodeField(TextField):
    """A full square address. Only its shape is checked, because the codec is in the app."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(
            RegexValidator(
                f"^{SQUARE_CODE_PATTERN}$", "Must be a square code such as river.lantern.27.XU093."
            )
        )


class FiniteFloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


class EnumField(serializers.ChoiceField):
    """A value of `enum`. The OpenAPI component has the name of the enum class."""

    def __init__(self, enum: type[Enum], **kwargs: Any) -> None:
        self.enum = enum
        super().__init__(choices=[member.value for member in enum], **kwargs)
