import uuid

from django.conf import settings
from django.db import models

from common.limits import Range

MAX_ID_LENGTH = 128
MAX_VERSION_LENGTH = 36
ID_PATTERN = rf"[A-Za-z0-9_:.-]{{1,{MAX_ID_LENGTH}}}"
VERSION_PATTERN = rf"[ -~]{{1,{MAX_VERSION_LENGTH}}}"
UTC_OFFSET_MINUTES = Range(-14 * 60, 14 * 60)


class SyncState(models.Model):
    """A member's revision counter. Every write locks this row, so revisions commit in order."""

    member = models.OneToOneField(
        settings.AUTH_USER_MODEL, primary_key=True, on_delete=models.CASCADE, related_name="+"
    )
    revision = models.BigIntegerField(default=0)
    # The latest revision written to each collection, so that a pull skips unchanged tables.
    collection_revisions = models.JSONField(default=dict)
    epoch = models.UUIDField(default=uuid.uuid4)


class VersionedRow(models.Model):
    """The sync metadata that records and tombstones share."""

    row_id = models.BigAutoField(primary_key=True)
    # The unique indexes of each subclass start with this column.
    member = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    id = models.CharField(max_length=MAX_ID_LENGTH)
    version = models.CharField(max_length=MAX_VERSION_LENGTH)
    revision = models.BigIntegerField()
    modified_at = models.DateTimeField()
    # JSON lists, because an ArrayField stops bulk_create from using its UNNEST fast path.
    partitions = models.JSONField(default=list)
    # Strict types only: recent versions, so that a late replay is not taken for a conflict.
    replaced_versions = models.JSONField(null=True)

    class Meta:
        abstract = True


class Record(VersionedRow):
    """Base of a member's synced record. Write it through sync.services only."""

    class Meta:
        abstract = True
        unique_together = [("member", "id"), ("member", "revision")]


class TimeSeriesRecord(Record):
    """A record that stays on the local date on which it was logged."""

    local_date = models.DateField()
    utc_offset_minutes = models.SmallIntegerField(validators=UTC_OFFSET_MINUTES.build_validators())

    class Meta(Record.Meta):
        abstract = True
        indexes = [models.Index(fields=["member", "local_date"])]
        constraints = [UTC_OFFSET_MINUTES.build_constraint("utc_offset_minutes")]


class Tombstone(VersionedRow):
    """Replaces a deleted record's row."""

    collection = models.CharField(max_length=32)

    class Meta:
        unique_together = [("member", "id", "collection"), ("member", "revision")]
