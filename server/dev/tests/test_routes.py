from datetime import timedelta

from common.clock import get_current_time

EMAIL = "ana@example.com"


def test_mailbox_code_signs_in(anonymous_client, settings, django_capture_on_commit_callbacks):
    settings.EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
    with django_capture_on_commit_callbacks(execute=True):
        anonymous_client.post("/auth/request-code", {"email": EMAIL})

    code = anonymous_client.get("/dev/mailbox", {"email": EMAIL.upper()}).json()["code"]

    assert anonymous_client.post("/auth/verify", {"email": EMAIL, "code": code}).status_code == 200


def test_empty_mailbox_is_not_found(anonymous_client):
    assert anonymous_client.get("/dev/mailbox", {"email": EMAIL}).status_code == 404


def test_clock_route_shifts_current_time(anonymous_client, settings, time_machine):
    settings.CLOCK = "dev.clock.get_shifted_time"
    start_time = get_current_time().replace(microsecond=0)
    time_machine.move_to(start_time, tick=False)

    anonymous_client.post("/dev/clock", {"offsetSeconds": 3600})

    assert get_current_time() == start_time + timedelta(hours=1)


def test_clock_route_reports_offset(anonymous_client):
    anonymous_client.post("/dev/clock", {"offsetSeconds": 3600})

    assert anonymous_client.get("/dev/clock").json() == {"offsetSeconds": 3600}
