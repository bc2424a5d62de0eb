from django.db.models import F

from chat.models import Thread
from coaching.services import LOCAL_RUN_TIME, coach_members
from common.clock import get_current_time
from dev.accounts import DemoAccount


def load_demo_data(account: DemoAccount) -> None:
    """Run the real rules over the demo records."""
    member_ids = [account.user.id]
    # A thread is in order of posting, so earlier days cannot be added to the premium conversation.
    if account.name == "member":
        for local_date in account.list_history_dates()[:-1]:
            run_time = account.build_instant(local_date, LOCAL_RUN_TIME.hour)
            coach_members(member_ids=member_ids, now=run_time)
        Thread.objects.filter(pk=account.user.id).update(
            member_read_sequence=F("last_sequence") - 1
        )
    coach_members(member_ids=member_ids, now=get_current_time(), ignore_schedule=True)
