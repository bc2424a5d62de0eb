from datetime import timedelta

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Enrolment
from common.serializers import Serializer, validate_input
from dev.views import DevView


class BackdateSerializer(Serializer):
    email = serializers.EmailField()
    day_count = serializers.IntegerField(min_value=0, max_value=3650)


class EnrolmentView(DevView):
    """Moves a member's start date to dayCount days before their local date."""

    def post(self, request: Request) -> Response:
        values = validate_input(BackdateSerializer, request.data)
        enrolment = get_object_or_404(Enrolment, member__email=values["email"])
        enrolment.start_date = enrolment.member.get_local_date() - timedelta(values["day_count"])
        enrolment.save()
        return Response(status=204)


urlpatterns = [path("enrolment", EnrolmentView.as_view())]
