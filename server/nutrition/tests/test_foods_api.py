import gzip
import json

import pytest
from django.core.cache import cache

from nutrition.models import EverydayRank, Food
from nutrition.serializers import FoodSerializer
from nutrition.tests.factories import create_food

pytestmark = pytest.mark.django_db

FOODS_PATH = "/foods?region=singapore"


def get_foods(client):
    return {food["id"]: food for food in client.get(FOODS_PATH).json()["foods"]}


def test_anonymous_cannot_list_foods(anonymous_client):
    assert anonymous_client.get(FOODS_PATH).status_code == 401


@pytest.mark.parametrize("path", ["/foods", "/foods?region=mars"])
def test_region_must_be_known(member_client, path):
    assert list(member_client.get(path).json()["fields"]) == ["region"]


def test_food_has_nutrients_per_serving_and_no_empty_properties(member_client):
    create_food("dish:rice", name="Rice")

    assert get_foods(member_client)["dish:rice"] == {
        "id": "dish:rice",
        "name": "Rice",
        "region": "singapore",
        "servingLabel": "1 plate",
        "servingG": 200,
        "kcal": 260,
        "carbsG": 56,
        "proteinG": 6,
        "fatG": 1,
        "fiberG": None,
        "source": "Test table",
        "everydayRank": 2,
    }


def test_complete_food_has_the_documented_properties(member_client):
    create_food("dish:small", serving_g=100)
    create_food(
        "dish:rice",
        is_estimate=True,
        aliases=["nasi"],
        other_portions=[{"label": "1 bowl", "grams": 150}],
        diets=["vegan"],
        swap_ids=["dish:small"],
    )

    assert get_foods(member_client)["dish:rice"].keys() == FoodSerializer().fields.keys()


def test_other_regions_contribute_common_foods_only(member_client):
    create_food("dish:local_rare", everyday_rank=EverydayRank.OTHER)
    create_food("usda:common", region="us", everyday_rank=EverydayRank.COMMON)
    create_food("usda:rare", region="us", everyday_rank=EverydayRank.OTHER)

    assert get_foods(member_client).keys() == {"dish:local_rare", "usda:common"}


def test_unlisted_food_is_omitted(member_client):
    create_food(is_listed=False)

    assert get_foods(member_client) == {}


def test_swaps_keep_only_listed_foods_with_fewer_carbs(member_client):
    create_food("dish:small", serving_g=100)
    create_food("dish:equal")
    create_food("dish:unlisted", serving_g=100, is_listed=False)
    create_food("dish:rice", swap_ids=["dish:equal", "dish:unlisted", "dish:small"])

    assert get_foods(member_client)["dish:rice"]["swapIds"] == ["dish:small"]


def test_unchanged_catalog_is_not_sent_again(member_client):
    etag = member_client.get(FOODS_PATH)["ETag"]
    cache.clear()

    assert member_client.get(FOODS_PATH, headers={"If-None-Match": etag}).status_code == 304


def test_correction_changes_the_etag(member_client):
    create_food()
    etag = member_client.get(FOODS_PATH)["ETag"]
    Food.objects.update(carbs_g=27)
    cache.clear()

    assert member_client.get(FOODS_PATH, headers={"If-None-Match": etag}).status_code == 200


def test_catalog_is_compressed_on_request(member_client):
    response = member_client.get(FOODS_PATH, headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content)) == {"foods": []}
