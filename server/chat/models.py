import uuid

from django.db import models
from django.db.models import Q

from accounts.models import DeviceSession, User
from common.clock import get_current_time

MAX_MESSAGE_LENGTH = 2000
UPLOAD_URL_PREFIX = "/uploads/"


class Thread(models.Model):
    """A member's one conversation. Its id is the member's id.

    Every write to a thread or its messages holds this row's lock, so `Message.sequence` has no
    gaps and commits in order.
    """

    member = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="thread"
    )
    last_sequence = models.PositiveIntegerField(default=0)
    member_read_sequence = models.PositiveIntegerField(default=0)
    coach_read_sequence = models.PositiveIntegerField(default=0)
    # The time of the oldest member message that no coach message follows.
    waiting_since = models.DateTimeField(null=True, blank=True)
    # Pending reply alerts. Reading the reply clears both.
    push_due_at = models.DateTimeField(null=True, blank=True)
    email_due_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["push_due_at"],
                name="thread_push_due",
                condition=Q(push_due_at__isnull=False),
            ),
            models.Index(
                fields=["email_due_at"],
                name="thread_email_due",
                condition=Q(email_due_at__isnull=False),
            ),
        ]


class Upload(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    thread = models.ForeignKey(Thread, on_delete=models.CASCADE, related_name="uploads")
    uploader = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    image = models.FileField(upload_to="chat/%Y/%m")
    thumbnail = models.FileField(upload_to="chat/%Y/%m")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    created_at = models.DateTimeField(default=get_current_time, db_index=True)

    @property
    def url(self) -> str:
        return f"{UPLOAD_URL_PREFIX}{self.id}"

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height


class SenderKind(models.TextChoices):
    COACH = "coach"
    MEMBER = "member"
    AUTO = "auto"


class Message(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    thread = models.ForeignKey(
        Thread, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sequence = models.PositiveIntegerField()
    sender_kind = models.CharField(max_length=6, choices=SenderKind)
    sender = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    # A copy of the coach's name, so that a message keeps its author after a reassignment.
    sender_name = models.CharField(max_length=80, blank=True)
    # The client id of a person's message, or the key that a rule gave to an automatic one.
    idempotency_key = models.CharField(max_length=128)
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    upload = models.ForeignKey(
        Upload, null=True, blank=True, on_delete=models.RESTRICT, related_name="messages"
    )
    title = models.CharField(max_length=80, blank=True)
    rule = models.CharField(max_length=64, blank=True)
    is_safety = models.BooleanField(default=False)
    action_label = models.CharField(max_length=60, blank=True)
    action_route = models.CharField(max_length=200, blank=True)
    sent_at = models.DateTimeField(default=get_current_time)
    read_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "sequence"], name="message_sequence"),
            models.UniqueConstraint(
                fields=["thread", "idempotency_key", "sender_kind"], name="message_idempotency_key"
            ),
            models.CheckConstraint(
                condition=~Q(text="") | Q(upload__isnull=False), name="message_not_empty"
            ),
        ]
        indexes = [
            models.Index(
                fields=["thread", "sent_at"],
                name="message_auto_sent_at",
                condition=Q(sender_kind="auto"),
            )
        ]


class SocketConnection(models.Model):
    """An open socket. Events are addressed to these rows, and deleting one closes its socket.

    Recipients are thus read from the database for every event. A revoked session or a former
    coach receives nothing, even if Redis was down when the access ended.
    """

    sid = models.CharField(primary_key=True, max_length=64)
    session = models.ForeignKey(
        DeviceSession, on_delete=models.CASCADE, related_name="socket_connections"
    )
    # The thread of the socket's last `join`.
    thread = models.ForeignKey(Thread, null=True, on_delete=models.SET_NULL, related_name="+")
    created_at = models.DateTimeField(default=get_current_time)
