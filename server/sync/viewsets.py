"""The REST paths of a record type."""

from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from accounts.permissions import IsMember
from common.serializers import validate_input
from sync.models import ID_PATTERN
from sync.operations import Operation, OperationAction
from sync.registry import RecordType
from sync.selectors import select_records
from sync.serializers import DateRangeQuerySerializer
from sync.services import apply_operation

IF_MATCH_PARAMETER = OpenApiParameter(
    "If-Match",
    location=OpenApiParameter.HEADER,
    description="The version being changed. If another is stored, the response is 409.",
)


class RecordViewSet(GenericViewSet):
    record_type: RecordType[Any]
    ordering: list[str]
    permission_classes = [IsMember]
    lookup_field = "id"
    lookup_value_regex = ID_PATTERN

    def get_queryset(self) -> QuerySet[Any]:
        return select_records(member=get_request_user(self.request), record_type=self.record_type)

    def list(self, request: Request) -> Response:
        date_range = validate_input(DateRangeQuerySerializer, request.query_params)
        records = select_records(
            member=get_request_user(request), record_type=self.record_type, **date_range
        )
        page = self.paginate_queryset(records) or []
        return self.get_paginated_response([self.record_type.serialize_record(row) for row in page])

    def retrieve(self, request: Request, id: str) -> Response:
        return Response(self.record_type.serialize_record(self.get_object()))

    def create(self, request: Request) -> Response:
        record = self._apply_operation(data=request.data, base_versions=[])
        return Response(self.record_type.serialize_record(record), status=201)

    def update(self, request: Request, id: str) -> Response:
        record = self._apply_operation(
            id=self.get_object().id, data=request.data, base_versions=self._get_base_versions()
        )
        return Response(self.record_type.serialize_record(record))

    def destroy(self, request: Request, id: str) -> Response:
        self._apply_operation(
            id=self.get_object().id,
            action=OperationAction.DELETE,
            base_versions=self._get_base_versions(),
        )
        return Response(status=204)

    def _apply_operation(self, **fields: Any) -> Any:
        operation = Operation(record_type=self.record_type, **fields)
        return apply_operation(member=get_request_user(self.request), operation=operation)

    def _get_base_versions(self) -> Any:
        version = self.request.headers.get("If-Match")
        return [version.strip('"')] if version else None


def build_record_viewset(record_type: RecordType[Any]) -> type[RecordViewSet]:
    name = record_type.serializer_class.__name__.removesuffix("Serializer")
    list_name = record_type.collection[0].upper() + record_type.collection[1:]
    is_time_series = record_type.is_time_series
    write_parameters = [IF_MATCH_PARAMETER] if record_type.is_strict else []
    day_ordering = [f"-{record_type.time_field}"] if record_type.time_field else []
    viewset: Any = type(
        f"{name}ViewSet",
        (RecordViewSet,),
        {
            "record_type": record_type,
            "serializer_class": record_type.serializer_class,
            "queryset": record_type.model.objects.none(),
            "ordering": ["-local_date", *day_ordering, "id"] if is_time_series else ["id"],
        },
    )
    return extend_schema_view(
        list=extend_schema(
            operation_id=f"list{list_name}",
            parameters=[DateRangeQuerySerializer] if is_time_series else [],
        ),
        retrieve=extend_schema(operation_id=f"get{name}"),
        create=extend_schema(operation_id=f"create{name}"),
        update=extend_schema(operation_id=f"update{name}", parameters=write_parameters),
        destroy=extend_schema(operation_id=f"delete{name}", parameters=write_parameters),
    )(viewset)
