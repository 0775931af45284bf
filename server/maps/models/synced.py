import uuid
from datetime import UTC, datetime, timedelta

from django.db import models
from django.utils import timezone

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


def clamp_to_server_clock(client_time: datetime | None) -> datetime:
    """Keeps a device with a fast clock from winning every later conflict."""
    now = timezone.now()
    return min(client_time or now, now)


def correct_to_server_clock(client_time: datetime | None, clock_skew: timedelta) -> datetime:
    """Also subtracts a positive clock_skew, as clamping dates a queued write from its arrival."""
    if client_time and clock_skew > timedelta(0):
        # The lower bound keeps the subtraction within the range of datetime.
        client_time = max(client_time, UNIX_EPOCH + clock_skew) - clock_skew
    return clamp_to_server_clock(client_time)


class SyncedModel(models.Model):
    """A record that devices edit offline. The last write wins, field by field."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    # Field name to the ISO time of its last write. An absent field dates from created_at.
    field_write_times = models.JSONField(default=dict)

    class Meta:
        abstract = True

    def is_latest_write(self, field_name: str, written_at: datetime) -> bool:
        last_write = self.field_write_times.get(field_name)
        return written_at >= (datetime.fromisoformat(last_write) if last_write else self.created_at)

    def write_fields(self, values: dict[str, object], written_at: datetime) -> None:
        """Assigns each of values in memory, except to a field written after written_at."""
        for field_name, value in values.items():
            if self.is_latest_write(field_name, written_at):
                setattr(self, field_name, value)
                self.field_write_times[field_name] = written_at.isoformat()
                self.updated_at = max(self.updated_at, written_at)
