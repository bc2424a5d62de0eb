import re

import pytest
from django.conf import settings

from chat.models import Message
from coaching.messages import load_templates
from lessons.catalog import load_guides
from vitals.choices import VitalType

ROUTE_DIRECTORY = settings.BASE_DIR.parent / "app" / "(member)"
FORBIDDEN_PATTERNS = {
    "dose": r"\b\d+ ?(units?|mg\b(?!/dL)|tablets?)|\b(extra|more|less) insulin"
    r"|\b(increase|reduce|raise|lower|adjust|change|stop) (your|the) (dose|insulin|medicine)",
    "diagnosis": r"\byou (may |might )?have (pre)?diabetes|ketoacidosis|glyca?emia|diagnos",
    "persona": r"\b(i|we|our)\b",
    "blame": r"\b(fail\w*|bad|lazy|cheat\w*|should have been|you must|you forgot)\b|!",
}

for_each_template = pytest.mark.parametrize(
    "template", load_templates().values(), ids=load_templates().keys()
)


def list_wordings(template):
    parts = [
        template["text"],
        *template.get("details", {}).values(),
        *template.get("cautions", {}).values(),
    ]
    return [text for part in parts for text in ([part] if isinstance(part, str) else part)]


def list_app_paths():
    """Return the paths of the member's screens, with the dynamic segments that messages can use."""
    paths = {
        re.sub(r"/\(\w+\)|/index$", "", f"/{path.relative_to(ROUTE_DIRECTORY).with_suffix('')}")
        for path in ROUTE_DIRECTORY.rglob("*.tsx")
    }
    values_by_segment = {
        "[slug]": [guide["slug"] for guide in load_guides()],
        "[week]": ["1", "{week}"],
    }
    return {
        path.replace(segment, value)
        for path in paths
        for segment, values in values_by_segment.items()
        for value in values
    }


@for_each_template
def test_action_opens_existing_screen(template):
    path, _, query = template["opens"].partition("?")

    assert path in list_app_paths()
    assert query in {"", *(f"tab={tab}" for tab in [*VitalType.values, "glucose", "activity"])}


@for_each_template
@pytest.mark.parametrize("category", FORBIDDEN_PATTERNS)
def test_message_has_no_forbidden_wording(template, category):
    text = " ".join(list_wordings(template))

    assert re.search(FORBIDDEN_PATTERNS[category], text, re.IGNORECASE) is None


@for_each_template
def test_figures_with_units_are_placeholders(template):
    assert re.search(r"mg/dL|mmol|\b(kg|lb)\b", " ".join(list_wordings(template))) is None


@for_each_template
def test_title_and_button_fit_their_columns(template):
    assert len(template["title"]) <= Message._meta.get_field("title").max_length
    assert len(template["button"]) <= Message._meta.get_field("action_label").max_length


@pytest.mark.parametrize("wording", load_templates()["unmarked_doses"]["text"])
def test_dose_reminder_says_not_to_double_up(wording):
    assert "do not double up" in wording.lower()
