from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from tests.clients import create_client


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(airfield, content):
    response = create_client(airfield.operators.get()).put(
        f"/api/v1/operator/airfields/{airfield.id}/photo",
        {"photo": SimpleUploadedFile("photo", content)},
        format="multipart",
    )
    airfield.refresh_from_db()
    return response


def test_a_guest_receives_the_url_of_the_photo(airfield, guest_client):
    upload_photo(airfield, encode_image())

    response = guest_client.get(f"/api/v1/airfields/{airfield.id}/photo")

    assert response.json() == {"url": f"http://testserver/media/{airfield.photo.name}"}


def test_a_removed_photo_has_a_null_url(airfield, operator_client):
    upload_photo(airfield, encode_image())

    operator_client.delete(f"/api/v1/operator/airfields/{airfield.id}/photo")

    assert operator_client.get(f"/api/v1/airfields/{airfield.id}/photo").json() == {"url": None}


def test_the_photo_of_a_private_airfield_is_hidden(airfield, pilot_client):
    airfield.is_private = True
    airfield.save()

    assert pilot_client.get(f"/api/v1/airfields/{airfield.id}/photo").status_code == 404


def test_metadata_is_stripped(airfield):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "secret"

    upload_photo(airfield, encode_image(exif=exif, comment="secret", xmp=b"secret"))

    assert b"secret" not in airfield.photo.read()


def test_the_orientation_tag_is_applied(airfield):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    upload_photo(airfield, encode_image(exif=exif))

    assert Image.open(airfield.photo).size == (48, 64)


def test_a_large_photo_is_reduced(airfield):
    upload_photo(airfield, encode_image((4000, 3000)))

    assert Image.open(airfield.photo).size == (1600, 1200)


def test_transparency_becomes_white(airfield):
    upload_photo(airfield, encode_image(image_format="PNG", mode="RGBA"))

    assert Image.open(airfield.photo).getpixel((0, 0)) == (255, 255, 255)


def test_a_replaced_file_is_deleted(airfield, django_capture_on_commit_callbacks):
    upload_photo(airfield, encode_image())
    previous_name = airfield.photo.name

    with django_capture_on_commit_callbacks(execute=True):
        upload_photo(airfield, encode_image())

    assert not default_storage.exists(previous_name)


@pytest.mark.parametrize(
    "content",
    [b"<svg/>", encode_image(image_format="GIF"), encode_image((800, 600))[:2000]],
    ids=["text", "gif", "truncated"],
)
def test_a_file_that_is_not_a_whole_photo_is_refused(airfield, content):
    assert upload_photo(airfield, content).json()["code"] == "invalid_photo"


def test_a_file_over_the_byte_limit_is_refused(airfield):
    content = encode_image() + bytes(8 * 1024 * 1024)

    assert upload_photo(airfield, content).json()["code"] == "photo_too_large"


def test_an_image_over_the_pixel_limit_is_refused(airfield):
    content = encode_image((9000, 8000), "PNG", mode="1")

    assert upload_photo(airfield, content).json()["code"] == "photo_too_large"
