from datetime import timedelta

from coaching.tests.factories import (
    NOW,
    build_medication,
    build_reading,
    build_series,
    build_snapshot,
    list_posts,
)

TWO_LOWS = [build_reading(60, days=2), build_reading(62, days=1)]


def list_post_days(rule_name, day_count, **fields):
    """Run the engine once a day on the records known by then, and return the rule's post days."""
    readings = fields.pop("readings", [])
    snapshots = [
        build_snapshot(now=now, readings=[row for row in readings if row.taken_at <= now], **fields)
        for now in (NOW + timedelta(days=day) for day in range(day_count))
    ]
    return [day for day, name in list_posts(snapshots) if name == rule_name]


def test_safety_messages_precede_one_other_message():
    readings = [build_reading(260, days=4), build_reading(270, days=3), *TWO_LOWS]
    snapshot = build_snapshot(
        programme_day=14, readings=readings, weights_kg=build_series({8: 100, 1: 101})
    )

    assert list_posts([snapshot]) == [
        (0, "repeated_lows"),
        (0, "repeated_very_highs"),
        (0, "weekly_review"),
    ]


def test_displaced_message_is_posted_next_day():
    assert list_post_days(
        "weight_change", 3, programme_day=14, weights_kg=build_series({8: 100, 2: 101, 1: 101})
    ) == [1]


def test_no_reminder_is_posted_on_day_of_safety_message():
    snapshot = build_snapshot(programme_day=5, readings=TWO_LOWS, medications=[build_medication()])

    assert list_posts([snapshot]) == [(0, "repeated_lows")]


def test_same_lows_are_reported_once():
    assert list_post_days("repeated_lows", 7, readings=TWO_LOWS) == [0]


def test_new_low_is_reported_after_cooldown():
    readings = [*TWO_LOWS, build_reading(61, hours=-5)]

    assert list_post_days("repeated_lows", 7, readings=readings) == [0, 3]


def test_every_severe_low_is_reported_without_cooldown():
    readings = [build_reading(50, hours=5), build_reading(48, hours=-5)]

    assert list_post_days("severe_low", 7, readings=readings) == [0, 1]


def test_severe_low_that_syncs_late_is_reported():
    known_low, late_low = build_reading(50, days=1), build_reading(48, days=3)
    snapshots = [build_snapshot(readings=rows) for rows in ([known_low], [late_low, known_low])]

    assert (1, "severe_low") in list_posts(snapshots)


def test_severe_low_supersedes_repeated_lows():
    readings = [build_reading(60, days=2), build_reading(50, days=1)]

    assert list_post_days("repeated_lows", 7, readings=readings) == []


def test_milestone_is_posted_once_when_weight_returns_to_it():
    snapshots = [
        build_snapshot(
            now=NOW + timedelta(days=day),
            programme_day=5,
            weights_kg=build_series({-day: weight_kg}),
        )
        for day, weight_kg in [(0, 97), (1, 98), (2, 97)]
    ]

    assert [day for day, name in list_posts(snapshots) if name == "weight_milestone"] == [0]


def test_unanswered_reminder_backs_off():
    readings = [build_reading(110, days=-day) for day in range(90)]

    post_days = list_post_days("lesson_waiting", 90, programme_day=3, readings=readings)

    assert post_days == [0, 7, 21, 49, 77]


def test_reminders_are_three_days_apart():
    readings = [build_reading(110, days=-day) for day in range(5)]

    assert list_post_days(
        "lesson_waiting", 5, programme_day=3, readings=readings, medications=[build_medication()]
    ) == [3]


def test_member_without_entry_for_14_days_gets_no_reminder():
    assert list_posts([build_snapshot(readings=[build_reading(110, days=13)])]) != []
    assert list_posts([build_snapshot(readings=[build_reading(110, days=14)])]) == []
