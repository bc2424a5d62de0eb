from typing import Any

from rest_framework import serializers

from common.clock import get_current_time
from common.serializers import Serializer
from lessons.choices import LessonStatus
from lessons.models import LessonProgress
from lessons.rules import is_passing_score
from sync.record_serializer import RecordSerializer


class LessonProgressSerializer(RecordSerializer):
    class Meta:
        model = LessonProgress
        fields = ["week", "quiz_score", "question_count", "status", "completed_at"]
        read_only_fields = ["status"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        quiz_score, question_count = attrs["quiz_score"], attrs["question_count"]
        if quiz_score > question_count:
            message = f"quizScore must be at most {question_count}, got {quiz_score}."
            raise serializers.ValidationError({"quiz_score": message})
        if not is_passing_score(quiz_score, question_count):
            return {**attrs, "status": LessonStatus.UNLOCKED.value, "completed_at": None}
        completed_at = attrs.get("completed_at") or get_current_time().replace(microsecond=0)
        return {**attrs, "status": LessonStatus.COMPLETED.value, "completed_at": completed_at}


class VideoLinkSerializer(Serializer):
    path = serializers.CharField(help_text="Relative to the API address. It needs no token.")
