import json

import pytest
import yaml
from django.core.exceptions import ImproperlyConfigured

from lessons.catalog import CONTENT_DIRECTORY, load_guides, parse_lesson
from lessons.management.commands.export_guides import BUNDLED_GUIDES_PATH

CONTENT_PATHS = ["/lessons", "/guides", "/tips"]


@pytest.fixture
def document():
    return yaml.safe_load((CONTENT_DIRECTORY / "lessons" / "week-01.yaml").read_text())


@pytest.mark.parametrize(
    ("block", "expected_message"),
    [
        ({"text": "Hello", "audiance": ["meter"]}, "Unknown key"),
        ({"text": "Hello", "audience": ["metre"]}, "not a valid choice"),
        ({"text": "Hello", "warning": "Careful"}, "exactly one kind"),
        ({"diagram": "plate"}, "diagram and legend"),
    ],
)
def test_invalid_block_names_file_and_cause(document, block, expected_message):
    document["sections"][0]["blocks"] = [block]

    with pytest.raises(ImproperlyConfigured, match=rf"week-01\.yaml.*{expected_message}"):
        parse_lesson(document, "week-01.yaml")


def test_refuses_answer_without_option(document):
    document["quiz"][0]["answer"] = "D"

    with pytest.raises(ImproperlyConfigured, match="letter of one of the options"):
        parse_lesson(document, "week-01.yaml")


def test_refuses_unknown_source(document):
    document["sources"] = ["unknown-paper"]

    with pytest.raises(ImproperlyConfigured, match="unknown-paper"):
        parse_lesson(document, "week-01.yaml")


def test_answer_letter_becomes_correct_index(document):
    document["quiz"][0]["answer"] = "C"

    assert parse_lesson(document, "week-01.yaml")["quiz"][0]["correctIndex"] == 2


def test_bundled_guides_match_content_files():
    bundled_guides = json.loads(BUNDLED_GUIDES_PATH.read_text())["guides"]

    assert bundled_guides == load_guides(), "run manage.py export_guides"


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_unchanged_content_is_not_sent_again(member_client, path):
    etag = member_client.get(path)["ETag"]

    assert member_client.get(path, headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_content_requires_sign_in(anonymous_client, path):
    assert anonymous_client.get(path).status_code == 401
