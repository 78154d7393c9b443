from io import BytesIO
from typing import IO
from uuid import uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from PIL import Image, ImageOps

from chocks.airfields.models import Airfield
from chocks.core.errors import ApiError

MAX_UPLOAD_BYTES = 8 * 1024 * 1024
MAX_PIXEL_COUNT = 65_000_000
STORED_SIZE = (1600, 1600)


class InvalidPhotoError(ApiError):
    default_code = "invalid_photo"
    default_detail = "photo is not a complete JPEG or PNG image."


class PhotoTooLargeError(ApiError):
    status_code = 413
    default_code = "photo_too_large"
    default_detail = f"photo exceeds {MAX_UPLOAD_BYTES} bytes or {MAX_PIXEL_COUNT} pixels."


def decode_photo(content: bytes) -> Image.Image:
    """Return the upright image, reduced to fit STORED_SIZE."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise PhotoTooLargeError
            image.thumbnail(STORED_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error


def convert_photo(upload: IO[bytes]) -> ContentFile:
    """Return a JPEG of the pixels alone: they are copied to a new image, which has no metadata."""
    content = upload.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise PhotoTooLargeError
    image = decode_photo(content)
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=82, progressive=True)
    return ContentFile(output.getvalue(), name=f"{uuid4()}.jpg")


@transaction.atomic
def replace_photo(airfield: Airfield, photo: ContentFile | None) -> None:
    """Store `photo`, or none, and delete the previous file after the commit."""
    locked_airfield = Airfield.objects.select_for_update(no_key=True).get(id=airfield.id)
    storage, previous_name = locked_airfield.photo.storage, locked_airfield.photo.name
    if previous_name:
        transaction.on_commit(lambda: storage.delete(previous_name), robust=True)
    locked_airfield.photo = photo or ""
    locked_airfield.save(update_fields=["photo"])
