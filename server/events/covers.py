from io import BytesIO
from typing import IO

from PIL import Image, ImageOps
from rest_framework.exceptions import ValidationError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_COVER_SIZE = (1280, 1280)
MAX_DECODED_MEGAPIXELS = 50
JPEG_QUALITY = 85


def convert_cover(upload: IO[bytes]) -> bytes:
    """Returns `upload` as an upright JPEG within MAX_COVER_SIZE, with no metadata."""
    try:
        image = decode_image(upload)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = "That picture could not be read. Choose a JPEG, PNG or WebP picture."
        raise ValidationError({"file": message}) from error
    image.thumbnail(MAX_COVER_SIZE, Image.Resampling.LANCZOS)

    # A new image carries no EXIF, XMP or comment, and gives transparent pixels a background.
    cover = Image.new("RGB", image.size, "white")
    cover.paste(image, mask=image)
    output = BytesIO()
    cover.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def decode_image(upload: IO[bytes]) -> Image.Image:
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        # A JPEG can be decoded at a fraction of its size.
        image.draft("RGB", MAX_COVER_SIZE)
        if image.width * image.height > MAX_DECODED_MEGAPIXELS * 1_000_000:
            raise ValidationError(
                {"file": f"Choose a picture under {MAX_DECODED_MEGAPIXELS} megapixels."}
            )
        return ImageOps.exif_transpose(image).convert("RGBA")
