"""Reads the files under content/ into their wire (camelCase) form, once per process."""

from functools import cache
from pathlib import Path
from typing import Any

import yaml
from django.core.exceptions import ImproperlyConfigured

from accounts.choices import Condition
from common.serializers import Serializer
from lessons.choices import GuideKind
from lessons.content_serializers import GuideSerializer, LessonSerializer, TipSerializer
from lessons.rules import build_lesson_id

CONTENT_DIRECTORY = Path(__file__).parent / "content"
GUIDE_DIRECTORY_NAMES = {GuideKind.HEALTH: "guides", GuideKind.TUTORIAL: "tutorials"}
ANSWER_INDEXES = {"A": 0, "B": 1, "C": 2, "D": 3}

Document = dict[str, Any]


@cache
def load_lessons() -> list[Document]:
    """Return the lessons in week order, each with videoId null."""
    return [parse_lesson(_read_file(path), path.name) for path in _list_files("lessons")]


@cache
def load_guides() -> list[Document]:
    return [
        _parse_guide({**_read_file(path), "kind": kind.value}, path.name)
        for kind, directory_name in GUIDE_DIRECTORY_NAMES.items()
        for path in _list_files(directory_name)
    ]


@cache
def load_tips() -> list[Document]:
    """Return the tips by day. Within a day, the first tip whose audience matches applies."""
    return [
        _parse_tip(entry, day, index)
        for day, entries in _read_file(CONTENT_DIRECTORY / "tips.yaml").items()
        for index, entry in enumerate(entries if isinstance(entries, list) else [entries])
    ]


@cache
def load_sources() -> dict[str, str]:
    return _read_file(CONTENT_DIRECTORY / "sources.yaml")


def parse_lesson(document: Document, file_name: str) -> Document:
    data = {
        **document,
        "id": build_lesson_id(document["week"]),
        "sources": _list_citations(document, file_name),
        "quiz": [
            {
                "prompt": question.get("question"),
                "options": question.get("options"),
                "correctIndex": ANSWER_INDEXES.get(question.get("answer")),
                "explanation": question.get("explanation"),
            }
            for question in document["quiz"]
        ],
    }
    return _validate_document(LessonSerializer, data, file_name)


def _parse_guide(document: Document, file_name: str) -> Document:
    data = {**document, "sources": _list_citations(document, file_name)}
    return _validate_document(GuideSerializer, data, file_name)


def _parse_tip(entry: str | Document, day: int, index: int) -> Document:
    fields: Document = {"text": entry} if isinstance(entry, str) else entry
    audience = fields.get("audience", [])
    data = {
        **fields,
        "id": f"tip:{day}:{index}",
        "day": day,
        "audience": audience,
        "condition": next((tag for tag in audience if tag in Condition.values), None),
    }
    return _validate_document(TipSerializer, data, f"tips.yaml, day {day}")


def _list_citations(document: Document, file_name: str) -> list[str]:
    keys = document.get("sources", [])
    if unknown_keys := sorted(set(keys) - load_sources().keys()):
        raise ImproperlyConfigured(f"{file_name}: sources {unknown_keys} are not in sources.yaml")
    return [load_sources()[key] for key in keys]


def _validate_document(serializer_class: type[Serializer], data: Document, origin: str) -> Document:
    serializer = serializer_class(data=data)
    if not serializer.is_valid():
        raise ImproperlyConfigured(f"{origin}: {serializer.errors}")
    return dict(serializer.data)


def _list_files(directory_name: str) -> list[Path]:
    return sorted((CONTENT_DIRECTORY / directory_name).glob("*.yaml"))


def _read_file(path: Path) -> Any:
    with path.open(encoding="utf-8") as file:
        return yaml.safe_load(file)
