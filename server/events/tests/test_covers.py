from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from events.models import Event


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def read_cover():
    with Event.objects.get().cover.open() as file:
        return file.read()


def decode_cover():
    return Image.open(BytesIO(read_cover()))


@pytest.fixture
def upload_cover(curator_client, event_url):
    def upload_file(content):
        form = {"file": SimpleUploadedFile("photo.jpg", content)}
        return curator_client.put(f"{event_url}/cover", form, format="multipart")

    return upload_file


def test_large_cover_is_resized(upload_cover):
    upload_cover(encode_image((4000, 3000)))

    assert decode_cover().size == (1280, 960)


def test_cover_may_exceed_the_usual_body_limit(upload_cover):
    three_megabytes = encode_image((1000, 1000), "PNG", compress_level=0)

    assert upload_cover(three_megabytes).status_code == 200


def test_exif_orientation_is_applied(upload_cover):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_cover(encode_image((40, 20), exif=exif))

    assert decode_cover().size == (20, 40)


def test_metadata_is_stripped(upload_cover):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    upload_cover(encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in read_cover()


def test_transparent_pixels_become_white(upload_cover):
    upload_cover(encode_image(image_format="PNG", mode="RGBA"))

    assert decode_cover().getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"plain text", encode_image((400, 400))[:900], encode_image((8000, 8000), "PNG", "1")],
    ids=["not an image", "truncated", "too many pixels"],
)
def test_unusable_image_is_refused_and_keeps_the_cover(upload_cover, content):
    upload_cover(encode_image((40, 20)))

    assert list(upload_cover(content).json()["fields"]) == ["file"]
    assert decode_cover().size == (40, 20)


def test_removed_cover_is_deleted_from_storage(
    upload_cover, curator_client, event_url, django_capture_on_commit_callbacks
):
    upload_cover(encode_image())

    with django_capture_on_commit_callbacks(execute=True):
        response = curator_client.delete(f"{event_url}/cover")

    assert response.json()["coverUrl"] is None
    assert default_storage.listdir("covers") == ([], [])


def test_visitors_keep_the_published_cover_when_the_draft_loses_it(
    upload_cover, curator_client, event_url, django_capture_on_commit_callbacks
):
    upload_cover(encode_image())
    curator_client.post(f"{event_url}/publish")

    with django_capture_on_commit_callbacks(execute=True):
        curator_client.delete(f"{event_url}/cover")

    [event_map] = curator_client.get("/api/events").json()["events"]
    assert default_storage.exists(event_map["coverUrl"].removeprefix("http://testserver/media/"))
