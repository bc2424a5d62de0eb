"""The shapes of lessons, guides and tips. They validate the content files and define the API."""

from typing import Any

from rest_framework import serializers

from accounts.choices import Condition
from common.openapi import keep_optional_properties
from common.serializers import Serializer
from lessons.choices import AudienceTag, ContentLink, DiagramName, GuideKind, TipKind
from lessons.rules import MAX_QUESTION_COUNT, MIN_QUESTION_COUNT

BLOCK_KINDS = {
    "text",
    "bullets",
    "steps",
    "warning",
    "emergency",
    "figures",
    "swaps",
    "bars",
    "diagram",
}
# A key that is present exactly when its block kind is.
REQUIRED_SIBLING_KEYS = {"bars": "unit", "diagram": "legend"}


class ContentSerializer(Serializer):
    """Refuses unknown keys: a misspelt "audience" would show a passage to every member."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict) and (unknown_keys := data.keys() - self.fields.keys()):
            raise serializers.ValidationError(dict.fromkeys(unknown_keys, "Unknown key."))
        return super().to_internal_value(data)


def build_text_list_field(**options: Any) -> serializers.ListField:
    return serializers.ListField(child=serializers.CharField(), **options)


def build_audience_field(**options: Any) -> serializers.ListField:
    return serializers.ListField(child=serializers.ChoiceField(AudienceTag.choices), **options)


class ContentFigureSerializer(ContentSerializer):
    value = serializers.CharField()
    caption = serializers.CharField()


class ContentSwapSerializer(ContentSerializer):
    before = serializers.CharField()
    after = serializers.CharField()


class ContentBarSerializer(ContentSerializer):
    caption = serializers.CharField()
    value = serializers.IntegerField(min_value=1)


@keep_optional_properties
class ContentBlockSerializer(ContentSerializer):
    """One paragraph, list, notice or illustration. A plain string is a paragraph."""

    audience = build_audience_field(required=False)
    text = serializers.CharField(required=False)
    bullets = build_text_list_field(required=False)
    steps = build_text_list_field(required=False)
    warning = serializers.CharField(required=False)
    emergency = serializers.CharField(required=False)
    figures = ContentFigureSerializer(many=True, required=False)
    swaps = ContentSwapSerializer(many=True, required=False)
    bars = ContentBarSerializer(many=True, required=False)
    unit = serializers.CharField(required=False)
    diagram = serializers.ChoiceField(DiagramName.choices, required=False)
    legend = build_text_list_field(required=False)

    def to_internal_value(self, data: Any) -> Any:
        return super().to_internal_value({"text": data} if isinstance(data, str) else data)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        kinds = sorted(attrs.keys() & BLOCK_KINDS)
        if len(kinds) != 1:
            raise serializers.ValidationError(f"A block must have exactly one kind, got {kinds}.")
        for kind, key in REQUIRED_SIBLING_KEYS.items():
            if (kind in attrs) != (key in attrs):
                raise serializers.ValidationError(f"{kind} and {key} must be given together.")
        return attrs


class ContentSectionSerializer(ContentSerializer):
    heading = serializers.CharField()
    icon = serializers.CharField(help_text="An Ionicons glyph name.")
    audience = build_audience_field(default=list)
    blocks = ContentBlockSerializer(many=True, allow_empty=False)


# These two extend DRF's serializer so that their keys stay equal to the enum values.
class RegionExamplesSerializer(serializers.Serializer):
    us = build_text_list_field()
    intl = build_text_list_field()
    south_asia = build_text_list_field()
    singapore = build_text_list_field()


class ConditionPassagesSerializer(serializers.Serializer):
    prediabetes = build_text_list_field()
    type2 = build_text_list_field()
    insulin_start = build_text_list_field()


class GuideActionSerializer(ContentSerializer):
    button = serializers.CharField()
    link = serializers.ChoiceField(ContentLink.choices)


class LessonActionSerializer(GuideActionSerializer):
    text = serializers.CharField()


class QuizQuestionSerializer(ContentSerializer):
    prompt = serializers.CharField()
    options = build_text_list_field(min_length=3, max_length=4)
    correct_index = serializers.IntegerField(min_value=0)
    explanation = serializers.CharField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["correct_index"] >= len(attrs["options"]):
            raise serializers.ValidationError("answer must be the letter of one of the options.")
        return attrs


class LessonSerializer(ContentSerializer):
    id = serializers.CharField()
    week = serializers.IntegerField()
    title = serializers.CharField()
    summary = serializers.CharField()
    video_id = serializers.CharField(allow_null=True, default=None)
    sections = ContentSectionSerializer(many=True, allow_empty=False)
    examples = RegionExamplesSerializer()
    conditions = ConditionPassagesSerializer()
    action = LessonActionSerializer()
    sources = build_text_list_field(allow_empty=False)
    quiz = serializers.ListField(
        child=QuizQuestionSerializer(), min_length=MIN_QUESTION_COUNT, max_length=MAX_QUESTION_COUNT
    )


class GuideSerializer(ContentSerializer):
    slug = serializers.SlugField()
    kind = serializers.ChoiceField(GuideKind.choices)
    title = serializers.CharField()
    summary = serializers.CharField()
    icon = serializers.CharField(help_text="An Ionicons glyph name.")
    sections = ContentSectionSerializer(many=True, allow_empty=False)
    action = GuideActionSerializer()
    sources = build_text_list_field()


class TipSerializer(ContentSerializer):
    id = serializers.CharField()
    day = serializers.IntegerField(help_text="The programme day, from 1.")
    text = serializers.CharField()
    kind = serializers.ChoiceField(TipKind.choices, default=TipKind.TIP.value)
    condition = serializers.ChoiceField(Condition.choices, allow_null=True)
    audience = build_audience_field()
    link = serializers.ChoiceField(ContentLink.choices, allow_null=True, default=None)


class LessonCatalogSerializer(Serializer):
    lessons = LessonSerializer(many=True)


class GuideCatalogSerializer(Serializer):
    guides = GuideSerializer(many=True)


class TipCatalogSerializer(Serializer):
    tips = TipSerializer(many=True)
