from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from PIL import ExifTags, Image

from accounts.services.deletion import purge_account, request_account_deletion
from billing.tests.factories import create_premium_member
from chat.models import Upload
from chat.tasks import delete_unsent_uploads
from chat.tests.factories import encode_image, post_upload
from common.clock import get_current_time


def upload_and_download(client, content, size="full"):
    url = post_upload(client, content).json()["url"]
    return client.get(url, {"size": size}).getvalue()


def list_stored_files(settings):
    return list(settings.MEDIA_ROOT.rglob("*.jpg"))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_reencodes_as_jpeg(member_client, image_format, mode):
    content = upload_and_download(member_client, encode_image((40, 30), image_format, mode))

    image = Image.open(BytesIO(content))
    assert (image.format, image.size) == ("JPEG", (40, 30))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_removes_metadata(member_client, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = "private"
    source = encode_image(exif=exif, comment="private", xmp=b"private") + b"private"

    content = upload_and_download(member_client, source, size)

    assert b"private" not in content
    assert not Image.open(BytesIO(content)).getexif()


def test_applies_the_exif_orientation(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    body = post_upload(member_client, encode_image((40, 30), exif=exif)).json()

    assert (body["width"], body["height"]) == (30, 40)


def test_flattens_transparency_onto_white(member_client):
    content = upload_and_download(member_client, encode_image(image_format="PNG", mode="RGBA"))

    assert Image.open(BytesIO(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (2048, 1024)), ("thumbnail", (720, 360))]
)
def test_scales_down(member_client, size, expected_size):
    content = upload_and_download(member_client, encode_image((3000, 1500)), size)

    assert Image.open(BytesIO(content)).size == expected_size


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "invalid_image", id="empty"),
        pytest.param(b"%PDF-1.7", "invalid_image", id="pdf"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "invalid_image", id="svg"),
        pytest.param(encode_image(image_format="TIFF"), "invalid_image", id="tiff"),
        pytest.param(encode_image((400, 400))[:1000], "invalid_image", id="truncated"),
        pytest.param(encode_image((5001, 5000), "PNG", "1"), "image_too_large", id="pixels"),
        pytest.param(bytes(10 * 1024 * 1024), "too_large", id="bytes"),
    ],
)
def test_refuses_bad_file(member_client, settings, content, expected_code):
    assert post_upload(member_client, content).json()["code"] == expected_code
    assert list_stored_files(settings) == []


def test_refuses_a_request_without_a_file(member_client):
    response = member_client.post("/uploads", {"note": "photo"}, format="multipart")

    assert "file" in response.json()["fields"]


@pytest.mark.parametrize(
    "image_url", ["https://example.com/photo.jpg", "photo.jpg", "/uploads/", "/uploads/" + "0" * 32]
)
def test_message_refuses_a_foreign_image_url(member_client, image_url):
    response = member_client.post("/messages", {"imageUrl": image_url})

    assert response.json()["code"] == "invalid_image_url"


def test_coach_cannot_forward_a_photo_to_another_member(member, coach, coach_client):
    url = post_upload(coach_client, threadId=member.id).json()["url"]
    other_member = create_premium_member(coach)

    response = coach_client.post("/messages", {"threadId": other_member.id, "imageUrl": url})

    assert response.json()["code"] == "invalid_image_url"


def test_photo_is_not_cacheable(member_client):
    url = post_upload(member_client).json()["url"]

    assert member_client.get(url, HTTP_ACCEPT="image/*")["Cache-Control"] == "no-store"


def test_sweep_deletes_only_unsent_uploads(time_machine, member_client):
    sent_url = post_upload(member_client).json()["url"]
    member_client.post("/messages", {"imageUrl": sent_url})
    post_upload(member_client)
    time_machine.move_to(get_current_time() + timedelta(days=1, seconds=1))

    delete_unsent_uploads()

    assert [upload.url for upload in Upload.objects.all()] == [sent_url]


def test_account_purge_deletes_the_files(member, member_client, settings):
    member_client.post("/messages", {"imageUrl": post_upload(member_client).json()["url"]})
    assert len(list_stored_files(settings)) == 2
    request_account_deletion(user=member)

    purge_account(user_id=member.id)

    assert list_stored_files(settings) == []


def test_storage_error_leaves_the_purge_for_the_next_sweep(member, member_client):
    post_upload(member_client)
    request_account_deletion(user=member)

    with (
        patch.object(FileSystemStorage, "delete", side_effect=PermissionError),
        pytest.raises(PermissionError),
    ):
        purge_account(user_id=member.id)

    assert Upload.objects.count() == 1
