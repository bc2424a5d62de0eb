from glucose.models import GlucoseReading, OffScaleReading
from glucose.serializers import GlucoseReadingSerializer, OffScaleReadingSerializer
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

OFF_SCALE_READINGS = register_record_type(
    RecordType(
        collection="offScaleReadings",
        path="off-scale-readings",
        model=OffScaleReading,
        serializer_class=OffScaleReadingSerializer,
        time_field="taken_at",
    )
)
