from datetime import timedelta

from django.core import signing
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.views.decorators.http import require_GET
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsMember
from common.content import build_content_response
from common.errors import ApiError
from lessons.byte_ranges import build_range_response
from lessons.catalog import load_guides, load_tips
from lessons.content_serializers import (
    GuideCatalogSerializer,
    LessonCatalogSerializer,
    TipCatalogSerializer,
)
from lessons.models import LessonVideo
from lessons.selectors import get_lock_message, get_video_ids_by_week, list_lessons
from lessons.serializers import VideoLinkSerializer

VIDEO_LINK_LIFETIME = timedelta(hours=2)
VIDEO_LINK_SALT = "lessons.video"


class LessonsView(APIView):
    @extend_schema(operation_id="listLessons", responses=LessonCatalogSerializer)
    def get(self, request: Request) -> HttpResponse:
        """All lessons, locked ones too, so that one can unlock while the phone is offline."""
        video_ids_by_week = get_video_ids_by_week()
        # The key changes with the videos, so that a new one is listed without a delay.
        videos_key = hash(tuple(video_ids_by_week.items()))
        return build_content_response(
            request,
            cache_key=f"lessons:{videos_key}",
            build_data=lambda: {"lessons": list_lessons(video_ids_by_week)},
        )


class GuidesView(APIView):
    @extend_schema(operation_id="listGuides", responses=GuideCatalogSerializer)
    def get(self, request: Request) -> HttpResponse:
        return build_content_response(
            request, cache_key="guides", build_data=lambda: {"guides": load_guides()}
        )


class TipsView(APIView):
    @extend_schema(operation_id="listTips", responses=TipCatalogSerializer)
    def get(self, request: Request) -> HttpResponse:
        return build_content_response(
            request, cache_key="tips", build_data=lambda: {"tips": load_tips()}
        )


class VideoLinkView(APIView):
    permission_classes = [IsMember]

    @extend_schema(operation_id="getVideoLink", responses=VideoLinkSerializer)
    def get(self, request: Request, week: int) -> Response:
        """A signed path to an unlocked lesson's video: a player cannot send a bearer token."""
        video = get_object_or_404(LessonVideo, week=week)
        if message := get_lock_message(get_request_user(request), week):
            raise ApiError(message, code="lesson_locked", status_code=403)
        token = signing.dumps(str(video.id), salt=VIDEO_LINK_SALT)
        return Response({"path": reverse("lesson-video", args=[token])})


@require_GET
def stream_video(request: HttpRequest, token: str) -> HttpResponseBase:
    try:
        video_id = signing.loads(token, salt=VIDEO_LINK_SALT, max_age=VIDEO_LINK_LIFETIME)
    except signing.BadSignature as error:
        raise Http404 from error
    video = get_object_or_404(LessonVideo, id=video_id)
    return build_range_response(
        video.file, range_header=request.headers.get("Range", ""), content_type="video/mp4"
    )
