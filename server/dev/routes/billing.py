from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from billing.models import CoachProfile
from common.serializers import Serializer, validate_input
from dev.views import DevView


class NewCoachSerializer(Serializer):
    email = serializers.EmailField()


class CoachesView(DevView):
    """Creates a coach with capacity 0, so that upgrades still go to the demo coach."""

    def post(self, request: Request) -> Response:
        email = validate_input(NewCoachSerializer, request.data)["email"]
        user = User.objects.create_user(email, role="coach", display_name="Sam Rivera")
        CoachProfile.objects.create(
            user=user, name=user.display_name, credentials="Registered dietitian", capacity=0
        )
        return Response(status=201)


urlpatterns = [path("coaches", CoachesView.as_view())]
