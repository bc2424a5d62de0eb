"""The operator's admin. Django's default site is not mounted, so only these models have pages."""

from coach_console.admin.audit import AuditEventAdmin
from coach_console.admin.coaches import CoachAdmin
from coach_console.admin.members import MemberAdmin
from coach_console.admin.site import OperatorSite
from coach_console.models import AuditEvent, Coach, Member
from lessons.admin import LessonVideoAdmin
from lessons.models import LessonVideo
from nutrition.admin import FoodAdmin
from nutrition.models import Food

operator_site = OperatorSite(name="admin")
operator_site.register(AuditEvent, AuditEventAdmin)
operator_site.register(Coach, CoachAdmin)
operator_site.register(Member, MemberAdmin)
operator_site.register(Food, FoodAdmin)
operator_site.register(LessonVideo, LessonVideoAdmin)
