from django.apps import AppConfig


class CoachConsoleConfig(AppConfig):
    name = "coach_console"
    verbose_name = "Coaching"
