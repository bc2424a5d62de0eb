from django.core.management import call_command

from tests.database import count_rows_by_model


def test_loading_twice_adds_nothing(demo_data):
    expected = count_rows_by_model()

    call_command("load_content")
    call_command("load_demo_data")

    assert count_rows_by_model() == expected
