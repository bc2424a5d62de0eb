import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from nutrition.models import Food
from tests.support import create_user

pytestmark = [pytest.mark.django_db, pytest.mark.urls("nutrition.tests.test_admin")]

IMPORT_PATH = "/admin/nutrition/food/import/"
TABLE = b"name,serving_label,serving_g,kcal,carbs_g,protein_g,fat_g\nBun,1 bun,70,190,30,6,5\n"


def post_table(client, content=TABLE, **values):
    client.force_login(create_user(is_staff=True, is_superuser=True))
    file = SimpleUploadedFile("table.csv", content)
    defaults = {"file": file, "region": "singapore", "source": "Test table", "encoding": "utf-8"}
    return client.post(IMPORT_PATH, {**defaults, **values})


def test_imports_table(client):
    post_table(client, save="Import")

    assert Food.objects.values_list("name", "source").get() == ("Bun", "Test table")


def test_preview_shows_serving_and_saves_nothing(client):
    page = post_table(client).text

    assert "1 bun (70 g): 30.0 g carbs, 190 kcal" in page
    assert not Food.objects.exists()


def test_invalid_row_imports_nothing(client):
    page = post_table(client, TABLE + b"Rice,1 bowl,150,200,lots,4,1\n", save="Import").text

    assert "row 3" in page
    assert not Food.objects.exists()


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"source": ""}, "fill in Source"),
        ({"region": ""}, "choose a Region"),
        ({"content": TABLE.replace(b",70,", b",,")}, "tick Per 100 g"),
        ({"content": b"\xff" + TABLE}, "choose another Encoding"),
        ({"content": b"\xff" + TABLE}, "table.csv is not utf-8 text"),
    ],
)
def test_error_is_in_terms_of_form(client, values, expected_error):
    assert expected_error in post_table(client, **values).text


def test_requires_sign_in(client):
    assert "/admin/login/" in client.get(IMPORT_PATH).headers["Location"]
