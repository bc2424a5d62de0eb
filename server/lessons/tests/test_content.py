"""The content check: every variant of every lesson, guide and tip that a member can be shown."""

import re
from collections import Counter
from itertools import product

import pytest

from accounts.choices import Condition, Region
from lessons.catalog import load_guides, load_lessons, load_sources, load_tips
from lessons.choices import ContentLink

LESSONS = load_lessons()
GUIDES = load_guides()
TIPS = load_tips()
QUESTIONS = [question for lesson in LESSONS for question in lesson["quiz"]]
AUDIENCES = [
    {condition, region, goal, meter, *medication_tags, *pregnancy_tags}
    for condition, region, (goal, *pregnancy_tags), meter, medication_tags in product(
        Condition.values,
        Region.values,
        [["weight_loss"], ["keep_steady"], ["keep_steady", "pregnant"]],
        ["meter", "no_meter"],
        [[], ["low_risk"], ["sglt2"], ["low_risk", "sglt2"]],
    )
]
NON_PROSE_KEYS = {"audience", "icon", "diagram", "link", "slug", "kind", "id", "sources"}

for_each_lesson = pytest.mark.parametrize("lesson", LESSONS, ids=lambda lesson: lesson["id"])


def collect_text(node, audience=None):
    """Join the prose under node. With an audience, skip what that audience is not shown."""
    if isinstance(node, str):
        return node
    if isinstance(node, list):
        return " ".join(collect_text(child, audience) for child in node)
    if not isinstance(node, dict):
        return ""
    if audience is not None and not audience.issuperset(node.get("audience", [])):
        return ""
    return collect_text([node[key] for key in node if key not in NON_PROSE_KEYS], audience)


def get_lesson_body(lesson, audience):
    passages = {**lesson["examples"], **lesson["conditions"]}
    own_passages = [passages[tag] for tag in passages if tag in audience]
    return collect_text([lesson["sections"], own_passages, lesson["action"]["text"]], audience)


def list_daily_tips(audience):
    tips_by_day = {}
    for tip in TIPS:
        if audience.issuperset(tip["audience"]):
            tips_by_day.setdefault(tip["day"], tip["text"])
    return list(tips_by_day.values())


def find_matches(pattern, *, tags):
    """Search the lessons, quizzes and tips of every audience that has all of tags."""
    texts = {
        text
        for audience in AUDIENCES
        if audience.issuperset(tags)
        for text in [
            *(get_lesson_body(lesson, audience) for lesson in LESSONS),
            *list_daily_tips(audience),
        ]
    }
    texts.add(collect_text([QUESTIONS, [[item["title"], item["summary"]] for item in LESSONS]]))
    return {match for text in texts for match in re.findall(pattern, text, re.IGNORECASE)}


def test_there_is_one_lesson_for_each_week():
    assert [lesson["week"] for lesson in LESSONS] == list(range(1, 17))


@for_each_lesson
def test_lesson_has_500_to_800_words_for_every_audience(lesson):
    word_counts = [len(get_lesson_body(lesson, audience).split()) for audience in AUDIENCES]

    assert min(word_counts) >= 500
    assert max(word_counts) <= 800


@for_each_lesson
def test_lesson_has_an_illustration(lesson):
    keys = {key for section in lesson["sections"] for block in section["blocks"] for key in block}

    assert keys & {"diagram", "figures", "bars", "swaps"}


def test_first_quiz_has_five_questions():
    assert len(LESSONS[0]["quiz"]) == 5


@for_each_lesson
def test_repeating_one_answer_position_fails_the_quiz(lesson):
    counts = Counter(question["correctIndex"] for question in lesson["quiz"])

    assert max(counts.values()) / len(lesson["quiz"]) < 0.6


def test_no_answer_position_dominates_the_programme():
    counts = Counter(question["correctIndex"] for question in QUESTIONS)

    assert max(counts.values()) / len(QUESTIONS) < 0.4


def test_longest_option_is_correct_less_than_half_the_time():
    longest_answers = [
        question
        for question in QUESTIONS
        if question["options"][question["correctIndex"]] == max(question["options"], key=len)
    ]

    assert len(longest_answers) / len(QUESTIONS) < 0.5


def test_every_audience_gets_112_different_tips():
    assert {len(set(list_daily_tips(audience))) for audience in AUDIENCES} == {112}


def test_every_tip_reaches_an_audience():
    shown_tips = {text for audience in AUDIENCES for text in list_daily_tips(audience)}

    assert shown_tips == {tip["text"] for tip in TIPS}


def test_tips_fit_a_notification():
    assert max(len(tip["text"]) for tip in TIPS) <= 140


@pytest.mark.parametrize(
    ("condition", "expected_matches"),
    [("prediabetes", {"58%"}), ("type2", set()), ("insulin_start", set())],
)
def test_study_result_is_shown_for_prediabetes_only(condition, expected_matches):
    assert find_matches(r"58%", tags=[condition]) == expected_matches


def test_keep_steady_member_gets_no_weight_loss_coaching():
    pattern = r"\b7%|los(?:e|ing) weight|weight loss|<goal weight>|<weight to lose>"

    assert find_matches(pattern, tags=["keep_steady"]) == set()


def test_member_without_meter_is_not_asked_for_readings():
    pattern = r"your meter|<glucose|check just before"

    assert find_matches(pattern, tags=["no_meter"]) == set()


@pytest.mark.parametrize("week", [3, 4, 5, 6, 7])
def test_carb_and_activity_lessons_warn_of_lows(week):
    assert "sulfonylurea" in collect_text(LESSONS[week - 1]["sections"], {"low_risk"})


@pytest.mark.parametrize("week", [3, 4, 6])
def test_carb_lessons_warn_against_very_low_carb_eating_on_sglt2(week):
    assert "very low-carb" in collect_text(LESSONS[week - 1]["sections"], {"sglt2"})


def test_content_has_no_dose_and_no_figure_in_a_fixed_unit():
    pattern = r"\d+ ?(?:units?|mg|mcg|ml|mmol|kg|lbs?|pounds|kilos?)\b"

    assert re.findall(pattern, collect_text([LESSONS, GUIDES, TIPS]), re.IGNORECASE) == []


def test_required_health_guides_exist():
    slugs = [guide["slug"] for guide in GUIDES if guide["kind"] == "health"]

    assert slugs == [
        "lows",
        "highs",
        "sick-days",
        "starting-insulin",
        "driving",
        "travel",
        "fasting",
    ]


def test_guide_links_resolve():
    links = {link for link in ContentLink.values if link.startswith("guide-")}

    assert links <= {f"guide-{guide['slug']}" for guide in GUIDES}


def test_every_source_is_cited():
    cited_sources = {source for item in [*LESSONS, *GUIDES] for source in item["sources"]}

    assert cited_sources == set(load_sources().values())
