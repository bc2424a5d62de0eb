from datetime import timedelta

import pytest
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile

from lessons.byte_ranges import MAX_OPEN_RANGE_BYTES, parse_byte_range
from lessons.models import LessonVideo

VIDEO_BYTES = b"\x00\x00\x00\x18ftypisom" + bytes(range(256)) * 1000
VIDEO_SIZE = len(VIDEO_BYTES)


def create_video(week):
    return LessonVideo.objects.create(week=week, file=ContentFile(VIDEO_BYTES, "clip.mp4"))


@pytest.fixture
def video_path(member_client):
    create_video(1)
    return member_client.get("/lessons/1/video").json()["path"]


def test_lessons_list_a_video_as_soon_as_it_is_attached(member_client):
    member_client.get("/lessons")
    video = create_video(1)

    lessons = member_client.get("/lessons").json()["lessons"]

    assert [lesson["videoId"] for lesson in lessons[:2]] == [str(video.id), None]


def test_link_is_missing_for_lesson_without_video(member_client):
    assert member_client.get("/lessons/1/video").status_code == 404


def test_link_is_refused_for_locked_lesson(member_client):
    create_video(2)

    assert member_client.get("/lessons/2/video").json()["code"] == "lesson_locked"


def test_link_requires_sign_in(anonymous_client):
    create_video(1)

    assert anonymous_client.get("/lessons/1/video").status_code == 401


def test_serves_whole_file_without_range(anonymous_client, video_path):
    response = anonymous_client.get(video_path)

    assert (response.status_code, response.getvalue()) == (200, VIDEO_BYTES)


@pytest.mark.parametrize(
    ("range_header", "start", "stop"),
    [
        ("bytes=0-1", 0, 2),
        ("bytes=100-199999", 100, 200_000),
        ("bytes=5000-", 5000, VIDEO_SIZE),
        ("bytes=-300", VIDEO_SIZE - 300, VIDEO_SIZE),
        ("bytes=10-99999999", 10, VIDEO_SIZE),
    ],
)
def test_serves_requested_range(anonymous_client, video_path, range_header, start, stop):
    response = anonymous_client.get(video_path, headers={"Range": range_header})

    assert response.status_code == 206
    assert response["Content-Range"] == f"bytes {start}-{stop - 1}/{VIDEO_SIZE}"
    assert response.getvalue() == VIDEO_BYTES[start:stop]


@pytest.mark.parametrize("range_header", [f"bytes={VIDEO_SIZE}-", "bytes=9-3", "bytes=-0"])
def test_refuses_unsatisfiable_range(anonymous_client, video_path, range_header):
    response = anonymous_client.get(video_path, headers={"Range": range_header})

    assert response.status_code == 416


@pytest.mark.parametrize("range_header", ["bytes=a-b", "bytes=0-1,5-9", "items=0-1", "bytes=-"])
def test_ignores_unsupported_range_header(range_header):
    assert parse_byte_range(range_header, VIDEO_SIZE) is None


def test_limits_open_ended_range():
    assert parse_byte_range("bytes=0-", 10**8) == range(MAX_OPEN_RANGE_BYTES)


def test_refuses_altered_link(anonymous_client, video_path):
    assert anonymous_client.get(f"{video_path}x").status_code == 404


def test_refuses_expired_link(time_machine, anonymous_client, video_path):
    time_machine.move_to(timedelta(hours=2, minutes=1))

    assert anonymous_client.get(video_path).status_code == 404


@pytest.mark.django_db
def test_refuses_file_that_is_not_mp4():
    video = LessonVideo(week=1, file=ContentFile(b"<html>not a video</html>", "clip.mp4"))

    with pytest.raises(ValidationError, match="must be an MP4"):
        video.full_clean()


@pytest.mark.django_db
def test_admin_deletion_removes_file(django_capture_on_commit_callbacks):
    video = create_video(1)

    with django_capture_on_commit_callbacks(execute=True):
        admin.site.get_model_admin(LessonVideo).delete_model(None, video)

    assert not default_storage.exists(video.file.name)


def submit_admin_form(video, content):
    model_admin = admin.site.get_model_admin(LessonVideo)
    files = {"file": SimpleUploadedFile("clip.mp4", content)}
    form = model_admin.get_form(None, video)({"week": 1}, files, instance=video)
    model_admin.save_model(None, form.save(commit=False), form, change=video is not None)


def test_admin_upload_is_served(member_client, anonymous_client):
    submit_admin_form(None, VIDEO_BYTES)

    path = member_client.get("/lessons/1/video").json()["path"]

    assert anonymous_client.get(path).getvalue() == VIDEO_BYTES


@pytest.mark.django_db
def test_admin_replacement_removes_previous_file(django_capture_on_commit_callbacks):
    video = create_video(1)
    previous_name = video.file.name

    with django_capture_on_commit_callbacks(execute=True):
        submit_admin_form(video, VIDEO_BYTES + b"edited")

    assert not default_storage.exists(previous_name)
