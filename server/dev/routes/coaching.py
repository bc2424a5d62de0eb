from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from coaching.selectors import select_enrolled_members
from coaching.services import coach_members, split_into_batches
from common.clock import get_current_time
from common.serializers import Serializer, validate_input
from dev.views import DevView


class CoachingRunSerializer(Serializer):
    email = serializers.EmailField(required=False)


class CoachingRunView(DevView):
    """Runs the rules now, whatever the local hour, for every member or the one with `email`."""

    def post(self, request: Request) -> Response:
        filters = validate_input(CoachingRunSerializer, request.data)
        member_ids = list(select_enrolled_members().filter(**filters).values_list("id", flat=True))
        message_count = sum(
            len(coach_members(member_ids=batch, now=get_current_time(), ignore_schedule=True))
            for batch in split_into_batches(member_ids)
        )
        return Response({"messageCount": message_count})


urlpatterns = [path("coaching", CoachingRunView.as_view())]
