from datetime import timedelta

from django.db import models

WEEK_DAY_COUNT = 7
MIN_SILENT_DAY_COUNT = 5
# The app applies the same limit to its own clock, in lib/coachConsole/memberRows.ts.
OVERDUE_AFTER = timedelta(hours=24)


class MemberRisk(models.TextChoices):
    LOWS = "lows"
    VERY_HIGHS = "very_highs"
    SILENCE = "silence"


def list_risks(
    *, low_episode_count: int, very_high_count: int, silent_day_count: int
) -> list[MemberRisk]:
    """Return the reasons to check on a member, the most urgent first."""
    is_present_by_risk = {
        MemberRisk.LOWS: low_episode_count > 0,
        MemberRisk.VERY_HIGHS: very_high_count > 0,
        MemberRisk.SILENCE: silent_day_count >= MIN_SILENT_DAY_COUNT,
    }
    return [risk for risk, is_present in is_present_by_risk.items() if is_present]
