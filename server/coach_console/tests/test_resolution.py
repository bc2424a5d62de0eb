from chat.models import Thread
from chat.services.messages import send_message


def send_text(sender, member):
    return send_message(sender=sender, thread_id=member.id, text="Thanks!")


def put_resolution(client, member, sequence):
    return client.put(f"/members/{member.id}/resolution", {"sequence": sequence}).json()


def get_waiting_since(member):
    return Thread.objects.get(member=member).waiting_since


def test_resolved_member_no_longer_waits(member, coach_client):
    message = send_text(member, member)

    put_resolution(coach_client, member, message.sequence)

    assert (
        coach_client.get(f"/threads/{member.id}/messages").json()["thread"]["waitingSince"] is None
    )


def test_message_after_sequence_keeps_waiting(member, coach_client):
    seen_message = send_text(member, member)
    unseen_message = send_text(member, member)

    put_resolution(coach_client, member, seen_message.sequence)

    assert get_waiting_since(member) == unseen_message.sent_at


def test_previous_sequence_undoes_resolution(member, coach_client):
    put_resolution(coach_client, member, send_text(member, member).sequence)
    first_message = send_text(member, member)
    resolution = put_resolution(coach_client, member, send_text(member, member).sequence)

    put_resolution(coach_client, member, resolution["previousSequence"])

    assert get_waiting_since(member) == first_message.sent_at


def test_answered_message_never_waits_again(coach, member, coach_client):
    send_text(member, member)
    send_text(coach, member)

    put_resolution(coach_client, member, 0)

    assert get_waiting_since(member) is None
