from glucose.models import GlucoseReading
from glucose.serializers import GlucoseReadingSerializer
from sync.registry import RecordType, register_record_type

GLUCOSE = register_record_type(
    RecordType(
        collection="glucose",
        path="glucose",
        model=GlucoseReading,
        serializer_class=GlucoseReadingSerializer,
        time_field="taken_at",
    )
)
