import pytest
from rest_framework.exceptions import ValidationError

from common.fields import LatitudeField, SquareCodeField, TextField


@pytest.mark.parametrize("value", ["a\x00b", "\ud83c", 7, ["a"]])
def test_text_field_rejects_what_is_not_storable_text(value):
    with pytest.raises(ValidationError):
        TextField().run_validation(value)


@pytest.mark.parametrize("code", ["river.lantern.1.AA000", "river.lantern.99.XU093"])
def test_square_code_field_accepts_a_full_address(code):
    assert SquareCodeField().run_validation(code) == code


@pytest.mark.parametrize(
    "code",
    ["river.lantern.27", "river.lantern.0.XU093", "river.lantern.100.XU093", "<b>.b.27.XU093"],
)
def test_square_code_field_rejects_other_shapes(code):
    with pytest.raises(ValidationError):
        SquareCodeField().run_validation(code)


@pytest.mark.parametrize("value", [90.1, -90.1, "nan", "inf", True, "north"])
def test_latitude_field_rejects_what_is_not_a_latitude(value):
    with pytest.raises(ValidationError):
        LatitudeField().run_validation(value)
