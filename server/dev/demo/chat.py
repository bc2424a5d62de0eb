from datetime import datetime, timedelta

from accounts.models import User
from billing.models import CoachProfile
from chat.models import Message, SenderKind
from chat.services.threads import lock_threads
from common.clock import get_current_time
from dev.accounts import DemoAccount

MEMBER, COACH = SenderKind.MEMBER, SenderKind.COACH

# Days ago, local hour, minute, sender, text.
CONVERSATION = [
    (88, 10, 5, COACH, "Welcome, Robert. I am your coach. What would you most like help with?"),
    (88, 19, 12, MEMBER, "I have just started insulin and I am nervous about going low."),
    (
        87,
        8,
        40,
        COACH,
        "That is a very common worry. Keep glucose tablets by your bed and in the car, and read "
        "the guide on lows with someone at home. Questions about your dose go to your doctor.",
    ),
    (31, 13, 20, MEMBER, "Walked after dinner five nights this week. The dog is delighted."),
    (31, 15, 2, COACH, "Five nights is a real habit. What helped you get out of the door?"),
    (31, 18, 45, MEMBER, "I leave the leash on the dinner table."),
    (2, 9, 12, MEMBER, "My sugar always jumps after pizza night. Do I have to give it up?"),
    (
        2,
        10,
        40,
        COACH,
        "Not at all. Try two thin slices with a big salad first, then check 2 hours later and we "
        "will compare.",
    ),
]
UNANSWERED_TEXT = "Tried the salad first. Which dressing would you pick?"
UNANSWERED_AGE = timedelta(hours=3)


def load_demo_data(account: DemoAccount) -> None:
    if account.name != "premium":
        return
    member = account.user
    today = member.get_local_date()
    for day_count, hour, minute, sender_kind, text in CONVERSATION:
        sent_at = account.build_instant(today - timedelta(days=day_count), hour, minute)
        add_past_message(member, sender_kind, text, sent_at)
    add_past_message(member, MEMBER, UNANSWERED_TEXT, get_current_time() - UNANSWERED_AGE)


def add_past_message(member: User, sender_kind: SenderKind, text: str, sent_at: datetime) -> None:
    """Append a back-dated message that raises no alert. Its sender has read the whole thread."""
    thread = lock_threads([member.id])[member.id]
    coach = CoachProfile.objects.get(user__members=member)
    thread.last_sequence += 1
    Message.objects.create(
        thread=thread,
        sequence=thread.last_sequence,
        idempotency_key=f"demo:{thread.last_sequence}",
        sender_id=coach.pk if sender_kind == COACH else member.id,
        sender_kind=sender_kind,
        sender_name=coach.name if sender_kind == COACH else "",
        text=text,
        sent_at=sent_at,
    )
    if sender_kind == COACH:
        thread.coach_read_sequence, thread.waiting_since = thread.last_sequence, None
    else:
        thread.member_read_sequence = thread.last_sequence
        thread.waiting_since = thread.waiting_since or sent_at
    thread.save()
