from datetime import timedelta

from accounts.models import Enrolment


def backdate_enrolment(member, day_count):
    start_date = member.get_local_date() - timedelta(days=day_count)
    Enrolment.objects.filter(member=member).update(start_date=start_date)
