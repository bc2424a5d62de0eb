from datetime import date
from typing import Any

from django import forms
from django.db.models import QuerySet

from accounts.models import User
from accounts.rules import normalize_email
from billing.models import CoachProfile
from billing.selectors import is_premium, select_coaches_with_room
from coach_console.limits import MAX_COACH_CAPACITY, MAX_PREMIUM_YEAR_COUNT
from coach_console.models import Coach, Member


class CoachChoiceField(forms.ModelChoiceField):
    """Offers the active coaches with room."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(select_coaches_with_room(), **kwargs)

    def label_from_instance(self, coach: Any) -> str:
        return f"{coach.name} (room for {coach.capacity - coach.member_count})"


class PremiumDateField(forms.DateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            label="Grant Premium until",
            widget=forms.DateInput({"type": "date"}, format="%Y-%m-%d"),
            help_text="To the end of that day in the member's time zone. Replaces any end date.",
            **kwargs,
        )


def validate_premium_date(last_date: date, member: User) -> None:
    today = member.get_local_date()
    if last_date < today:
        raise forms.ValidationError("That date has passed. Choose today or a later date.")
    if last_date.year > today.year + MAX_PREMIUM_YEAR_COUNT:
        raise forms.ValidationError(f"Choose a date within {MAX_PREMIUM_YEAR_COUNT} years.")


class MembershipForm(forms.ModelForm):
    last_premium_date = PremiumDateField(required=False)
    new_coach = CoachChoiceField(
        label="Assign to",
        required=False,
        empty_label="No change",
        help_text="With no choice, a new Premium member gets the coach with the fewest members.",
    )

    class Meta:
        model = Member
        fields: list[str] = []

    def clean_last_premium_date(self) -> date | None:
        if last_date := self.cleaned_data["last_premium_date"]:
            validate_premium_date(last_date, self.instance)
        return last_date

    def clean_new_coach(self) -> CoachProfile | None:
        coach = self.cleaned_data["new_coach"]
        if coach and not (self.data.get("last_premium_date") or is_premium(self.instance.id)):
            raise forms.ValidationError("Only Premium members have a coach. Grant Premium too.")
        return coach


class GrantForm(forms.Form):
    last_premium_date = PremiumDateField()

    def __init__(self, data: Any, *, members: QuerySet[Member]) -> None:
        super().__init__(data)
        self.members = members

    def clean_last_premium_date(self) -> date:
        last_date = self.cleaned_data["last_premium_date"]
        for member in self.members:
            validate_premium_date(last_date, member)
        return last_date


class AssignmentForm(forms.Form):
    new_coach = CoachChoiceField(label="Assign to", empty_label="Choose a coach")

    def __init__(self, data: Any, *, members: QuerySet[Member]) -> None:
        super().__init__(data)
        self.members = members

    def clean_new_coach(self) -> CoachProfile:
        coach = self.cleaned_data["new_coach"]
        free_slot_count = coach.capacity - coach.member_count
        moving_count = self.members.exclude(coach=coach.pk).count()
        if moving_count > free_slot_count:
            raise forms.ValidationError(
                f"{coach.name} has room for {free_slot_count}, not {moving_count}. "
                "Select fewer members, or raise the coach's capacity."
            )
        return coach


class DeletionForm(forms.Form):
    email = forms.EmailField(label="Type the address to confirm")

    def __init__(self, data: Any, *, user: User) -> None:
        super().__init__(data)
        self.user = user

    def clean_email(self) -> str:
        if normalize_email(self.cleaned_data["email"]) != self.user.email:
            raise forms.ValidationError("That is not the address of this account.")
        return self.user.email


class CoachForm(forms.ModelForm):
    capacity = forms.IntegerField(
        min_value=0,
        max_value=MAX_COACH_CAPACITY,
        initial=Coach._meta.get_field("capacity").default,
        help_text="The most members at one time. Lowering it moves nobody.",
    )

    class Meta:
        model = Coach
        fields = ["name", "credentials", "capacity"]
        help_texts = {"credentials": "Members see this under the coach's name."}


class NewCoachForm(CoachForm):
    email = forms.EmailField(
        max_length=254,
        help_text="No invitation is sent. Tell the coach to sign in to the app with this address.",
    )

    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if User.objects.filter(email=email).exists():
            raise forms.ValidationError("This address already has an account. Use another one.")
        return email
