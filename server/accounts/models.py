import uuid
from datetime import date, datetime, time
from typing import Any, ClassVar
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.core.validators import RegexValidator
from django.db import models

from accounts import choices, limits, rules
from accounts.validators import validate_birth_year, validate_time_zone
from common.clock import get_current_time
from common.constraints import build_choice_constraint


class UserManager(BaseUserManager["User"]):
    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Create a user. Only operators have a password; members and coaches use codes."""
        user = self.model(email=rules.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=rules.normalize_email(username or ""))


class User(AbstractBaseUser, PermissionsMixin):
    """A member, a coach or (with is_staff) an operator, with the member's profile."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=16, choices=choices.Role, default=choices.Role.MEMBER)
    tier = models.CharField(max_length=16, choices=choices.Tier, default=choices.Tier.FREE)
    coach = models.ForeignKey(
        "self", null=True, blank=True, on_delete=models.SET_NULL, related_name="members"
    )
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=get_current_time)
    deletion_requested_at = models.DateTimeField(null=True, blank=True, db_index=True)

    # Null until onboarding sets them.
    condition = models.CharField(max_length=16, choices=choices.Condition, null=True, blank=True)  # noqa: DJ001
    sex = models.CharField(max_length=16, choices=choices.Sex, null=True, blank=True)  # noqa: DJ001
    birth_year = models.SmallIntegerField(
        null=True,
        blank=True,
        validators=[*limits.BIRTH_YEAR.build_validators(), validate_birth_year],
    )
    height_cm = models.FloatField(
        null=True, blank=True, validators=limits.HEIGHT_CM.build_validators()
    )
    start_weight_kg = models.FloatField(
        null=True, blank=True, validators=limits.WEIGHT_KG.build_validators()
    )

    display_name = models.CharField(max_length=limits.MAX_DISPLAY_NAME_LENGTH, blank=True)
    glucose_unit = models.CharField(
        max_length=16, choices=choices.GlucoseUnit, default=choices.GlucoseUnit.MGDL
    )
    weight_unit = models.CharField(
        max_length=16, choices=choices.WeightUnit, default=choices.WeightUnit.KG
    )
    height_unit = models.CharField(
        max_length=16, choices=choices.HeightUnit, default=choices.HeightUnit.CM
    )
    hba1c_unit = models.CharField(
        max_length=16, choices=choices.Hba1cUnit, default=choices.Hba1cUnit.PERCENT
    )
    region = models.CharField(max_length=16, choices=choices.Region, default=choices.Region.INTL)
    diet = models.CharField(max_length=16, choices=choices.Diet, default=choices.Diet.NONE)
    has_meter = models.BooleanField(default=True)
    maternity_status = models.CharField(
        max_length=16, choices=choices.MaternityStatus, default=choices.MaternityStatus.NONE
    )
    time_zone = models.CharField(max_length=64, default="UTC", validators=[validate_time_zone])
    country = models.CharField(
        max_length=2,
        blank=True,
        validators=[RegexValidator(r"^[A-Z]{2}$", "Enter a two-letter country code.")],
    )
    emergency_number = models.CharField(
        max_length=16,
        blank=True,
        validators=[RegexValidator(r"^\+?[0-9]{2,15}$", "Enter a phone number in digits.")],
    )
    privacy_accepted = models.BooleanField(default=False)

    coach_goal_weight_kg = models.FloatField(
        null=True, blank=True, validators=limits.WEIGHT_KG.build_validators()
    )
    step_goal = models.IntegerField(default=7000, validators=limits.STEP_GOAL.build_validators())
    daily_carb_g = models.IntegerField(
        default=rules.DEFAULT_DAILY_CARB_G[None], validators=limits.DAILY_CARB_G.build_validators()
    )
    weekly_activity_minutes = models.IntegerField(
        default=150, validators=limits.WEEKLY_ACTIVITY_MINUTES.build_validators()
    )

    tip_time = models.TimeField(default=time(9))
    tip_reminders_enabled = models.BooleanField(default=True)
    dose_reminders_enabled = models.BooleanField(default=True)
    reply_alerts_enabled = models.BooleanField(default=True)
    notification_details_enabled = models.BooleanField(default=False)
    large_text = models.BooleanField(default=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            limits.BIRTH_YEAR.build_constraint("birth_year"),
            limits.HEIGHT_CM.build_constraint("height_cm"),
            limits.WEIGHT_KG.build_constraint("start_weight_kg"),
            limits.WEIGHT_KG.build_constraint("coach_goal_weight_kg"),
            limits.STEP_GOAL.build_constraint("step_goal"),
            limits.DAILY_CARB_G.build_constraint("daily_carb_g"),
            limits.WEEKLY_ACTIVITY_MINUTES.build_constraint("weekly_activity_minutes"),
            build_choice_constraint("role", choices.Role.values),
            build_choice_constraint("tier", choices.Tier.values),
        ]

    def clean(self) -> None:
        self.email = rules.normalize_email(self.email)

    @property
    def is_onboarded(self) -> bool:
        answers = (self.condition, self.birth_year, self.sex, self.height_cm, self.start_weight_kg)
        return None not in answers

    @property
    def goal_weight_kg(self) -> float | None:
        if self.start_weight_kg is None:
            return None
        return rules.calculate_goal_weight_kg(self.start_weight_kg)

    def get_local_time(self, instant: datetime | None = None) -> datetime:
        """Return instant (default: now) in the user's time zone."""
        return (instant or get_current_time()).astimezone(ZoneInfo(self.time_zone))

    def get_local_date(self, instant: datetime | None = None) -> date:
        return self.get_local_time(instant).date()


class Enrolment(models.Model):
    member = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="enrolment"
    )
    start_date = models.DateField()

    @property
    def current_week(self) -> int:
        return rules.calculate_current_week(self.start_date, self.member.get_local_date())


class LoginCode(models.Model):
    """One request for a sign-in code. Only the newest row of an address can be verified."""

    email = models.EmailField(db_index=True)
    # The worker generates the code when it sends the mail, so the code never passes through Redis.
    digest = models.CharField(max_length=64, blank=True)
    attempt_count = models.SmallIntegerField(default=0)
    expires_at = models.DateTimeField()
    sent_at = models.DateTimeField(null=True)


class DeviceSession(models.Model):
    """One signed-in device. Only the SHA-256 digest of its token is stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    token_digest = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=limits.MAX_DEVICE_NAME_LENGTH, blank=True)
    created_at = models.DateTimeField(default=get_current_time)
    last_used_at = models.DateTimeField(default=get_current_time)


class DeletedAccountToken(models.Model):
    """A token of a deleted account, kept without its owner so that the phone clears itself."""

    token_digest = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField()
