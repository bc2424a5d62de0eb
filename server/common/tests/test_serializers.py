import pytest
from rest_framework import serializers

from common.errors import describe_error
from common.serializers import Serializer, validate_input


class GoalSerializer(Serializer):
    step_goal = serializers.IntegerField()

    def validate_step_goal(self, step_goal):
        return step_goal * 2

    def validate(self, attrs):
        if attrs["step_goal"] == 0:
            raise serializers.ValidationError({"step_goal": "Enter more than 0."})
        return attrs


def test_output_is_camel_case():
    assert GoalSerializer({"step_goal": 1}).data == {"stepGoal": 1}


def test_camel_case_input_reaches_snake_case_validator():
    assert validate_input(GoalSerializer, {"stepGoal": 1}) == {"step_goal": 2}


def test_error_names_field_in_camel_case():
    with pytest.raises(serializers.ValidationError) as raised:
        validate_input(GoalSerializer, {"stepGoal": 0})

    assert describe_error(raised.value) == {
        "code": "invalid",
        "message": "Enter more than 0.",
        "fields": {"stepGoal": "Enter more than 0."},
    }
