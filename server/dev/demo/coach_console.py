"""More members for the demo coach, one for each state of the member list."""

from dataclasses import dataclass, field
from datetime import timedelta
from random import Random
from typing import Any
from uuid import uuid4

from accounts.choices import Tier
from accounts.models import User
from billing.models import Subscription, SubscriptionSource, SubscriptionStatus
from chat.models import SenderKind
from coach_console.services.texts import save_note, save_reply
from common.clock import get_current_time
from dev.accounts import DemoAccount, create_demo_account, get_demo_user, read_account_definitions
from dev.demo import medications, nutrition, vitals
from dev.demo.chat import add_past_message
from glucose.records import GLUCOSE
from sync.services import save_records

MEMBER, COACH = SenderKind.MEMBER, SenderKind.COACH


@dataclass(frozen=True, kw_only=True)
class DemoMember:
    name: str
    # The demo account whose profile, vitals, doses and meals this member starts from.
    template: str
    profile: dict[str, Any]
    history_day_count: int
    fasting_mean_mgdl: int
    # (hours ago, sender, text)
    messages: list[tuple[float, SenderKind, str]]
    # (days ago, value in mg/dL)
    extra_readings: list[tuple[int, int]] = field(default_factory=list)
    silent_day_count: int = 0


DEMO_MEMBERS = [
    DemoMember(
        name="Anita Desai",
        template="member",
        profile={"condition": "type2", "glucoseUnit": "mgdl", "timeZone": "Asia/Kolkata"},
        history_day_count=38,
        fasting_mean_mgdl=121,
        messages=[(26.5, MEMBER, "Can I swap dinner for fruit on fasting days?")],
    ),
    DemoMember(
        name="Marcus Bell",
        template="premium",
        profile={"startWeightKg": 108, "timeZone": "America/Chicago"},
        history_day_count=12,
        fasting_mean_mgdl=126,
        messages=[
            (50, COACH, "How is the first week on insulin going, Marcus?"),
            (13.2, MEMBER, "I felt shaky before lunch again."),
        ],
        extra_readings=[(1, 62), (3, 52)],
    ),
    DemoMember(
        name="Grace Tan",
        template="member",
        profile={"startWeightKg": 68, "birthYear": 1958},
        history_day_count=24,
        fasting_mean_mgdl=102,
        messages=[(0.7, MEMBER, "Is brown rice really better than white at the hawker centre?")],
    ),
    DemoMember(
        name="Omar Haddad",
        template="member",
        profile={"condition": "type2", "sex": "male", "heightCm": 174, "startWeightKg": 94},
        history_day_count=16,
        fasting_mean_mgdl=158,
        messages=[
            (30, MEMBER, "I have had a cold all week and my numbers are up."),
            (28, COACH, "Please follow the sick-day guide and call your doctor today."),
        ],
        extra_readings=[(1, 268), (2, 284), (4, 259)],
    ),
    DemoMember(
        name="Helen Wright",
        template="member",
        profile={"startWeightKg": 81, "region": "intl", "timeZone": "Europe/London"},
        history_day_count=45,
        fasting_mean_mgdl=108,
        messages=[(200, COACH, "Enjoy the trip, Helen. Tell me how the walking goes.")],
        silent_day_count=9,
    ),
]
SAVED_REPLIES = [
    "Questions about your dose are for your doctor or pharmacist. Please call them today.",
    "Could you check before that meal and 2 hours after it? Then we can compare.",
    "Thank you for logging so steadily. What felt easiest this week?",
]
PREMIUM_NOTE = "Works shifts at weekends. Walks the dog after dinner, so build on that."


def load_demo_data(account: DemoAccount) -> None:
    if account.name != "coach":
        return
    coach = account.user
    for text in SAVED_REPLIES:
        save_reply(coach=coach, reply_id=uuid4(), text=text)
    save_note(coach=coach, member=get_demo_user("premium"), note_id=uuid4(), text=PREMIUM_NOTE)
    for demo_member in DEMO_MEMBERS:
        member_account = _create_account(demo_member, coach)
        _add_history(demo_member, member_account)


def _create_account(demo_member: DemoMember, coach: User) -> DemoAccount:
    email = f"{demo_member.name.lower().replace(' ', '.')}@example.com"
    # `load_demo_data --reset` deletes only the accounts of dev/accounts.json.
    User.objects.filter(email=email).delete()
    template = read_account_definitions()[demo_member.template]
    definition = {
        **template,
        "email": email,
        "historyDayCount": demo_member.history_day_count,
        "profile": {**template["profile"], **demo_member.profile, "displayName": demo_member.name},
    }
    account = create_demo_account(demo_member.template, definition)
    User.objects.filter(id=account.user.id).update(tier=Tier.PREMIUM, coach=coach)
    Subscription.objects.create(
        member=account.user,
        status=SubscriptionStatus.ACTIVE,
        source=SubscriptionSource.OPERATOR,
        current_period_end=get_current_time() + timedelta(days=300),
    )
    return account


def _add_history(demo_member: DemoMember, account: DemoAccount) -> None:
    readings = _build_readings(demo_member, account)
    save_records(member=account.user, record_type=GLUCOSE, items=readings)
    if demo_member.silent_day_count == 0:
        for module in (medications, vitals, nutrition):
            module.load_demo_data(account)
    for hour_count, sender_kind, text in demo_member.messages:
        sent_at = get_current_time() - timedelta(hours=hour_count)
        add_past_message(account.user, sender_kind, text, sent_at)


def _build_readings(demo_member: DemoMember, account: DemoAccount) -> list[dict[str, Any]]:
    random = Random(demo_member.name)
    dates = account.list_history_dates()
    readings: list[dict[str, Any]] = [
        {
            "valueMgdl": round(random.gauss(demo_member.fasting_mean_mgdl + rise_mgdl, 10)),
            "context": context,
            "takenAt": account.build_instant(local_date, hour, random.randrange(45)),
        }
        for local_date in dates[: len(dates) - demo_member.silent_day_count]
        for context, hour, rise_mgdl in [("fasting", 7, 0), ("after_meal", 20, 48)]
    ]
    readings += [
        {
            "valueMgdl": value_mgdl,
            "context": "before_meal",
            "takenAt": account.build_instant(dates[-1 - day_count], 12, 10),
        }
        for day_count, value_mgdl in demo_member.extra_readings
    ]
    return [reading for reading in readings if reading["takenAt"] <= get_current_time()]
