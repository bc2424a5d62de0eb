from functools import partial
from typing import Any

from django.contrib import admin
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.forms import FileInput
from django.http import HttpRequest

from lessons.models import LessonVideo
from lessons.selectors import get_lesson_title


def delete_file_on_commit(file_name: str) -> None:
    transaction.on_commit(partial(default_storage.delete, file_name))


@admin.register(LessonVideo)
class LessonVideoAdmin(admin.ModelAdmin):
    list_display = ["week", "get_title"]
    list_display_links = ["week", "get_title"]
    fields = ["week", "file"]

    @admin.display(description="Lesson")
    def get_title(self, video: LessonVideo) -> str:
        return get_lesson_title(video.week)

    def changelist_view(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return super().changelist_view(request, {"title": "Lesson videos"})

    def get_form(self, *args: Any, **kwargs: Any) -> Any:
        # The default widget links to MEDIA_URL, which the server does not serve.
        return super().get_form(
            *args, widgets={"file": FileInput({"accept": "video/mp4"})}, **kwargs
        )

    def save_model(self, request: HttpRequest, obj: LessonVideo, form: Any, change: bool) -> None:
        if change and "file" in form.changed_data:
            delete_file_on_commit(form.initial["file"].name)
        super().save_model(request, obj, form, change)

    def delete_model(self, request: HttpRequest, obj: LessonVideo) -> None:
        self.delete_queryset(request, LessonVideo.objects.filter(id=obj.id))

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[LessonVideo]) -> None:
        for video in queryset:
            delete_file_on_commit(video.file.name)
        super().delete_queryset(request, queryset)
