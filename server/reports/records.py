from reports.models import Report
from reports.serializers import ReportSerializer
from sync.registry import RecordType, register_record_type

REPORTS = register_record_type(
    RecordType(
        collection="reports", path="reports", model=Report, serializer_class=ReportSerializer
    )
)
