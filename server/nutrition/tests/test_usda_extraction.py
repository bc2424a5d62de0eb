import io
import tarfile

import pytest
from django.core.management import CommandError, call_command

from nutrition.catalog.portions import parse_portions
from nutrition.catalog.usda_archive import SR28_DIRECTORY, select_portions
from nutrition.catalog.usda_names import format_food_name, format_portion_label

SR28_FILES = {
    "FOOD_DES.txt": [
        "~00001~^~0900~^~Melons, test, raw~^~~^~~^~~^~Y~",
        "~00002~^~0300~^~Babyfood, test~^~~^~~^~~^~Y~",
        "~00003~^~0900~^~Implausible~^~~^~~^~~^~~",
    ],
    "NUT_DATA.txt": [
        f"~{usda_id}~^~{nutrient_id}~^{amount}"
        for usda_id, kcal in [("00001", 44), ("00002", 44), ("00003", 400)]
        for nutrient_id, amount in [("208", kcal), ("205", 10), ("203", 1), ("204", 0)]
    ],
    "WEIGHT.txt": ["~00001~^1^.5^~cup~^80"],
}


@pytest.fixture
def archive_path(tmp_path):
    path = tmp_path / "sr28.tar.gz"
    with tarfile.open(path, "w:gz") as archive:
        for file_name, lines in SR28_FILES.items():
            content = "\r\n".join(lines).encode()
            info = tarfile.TarInfo(f"{SR28_DIRECTORY}/{file_name}")
            info.size = len(content)
            archive.addfile(info, io.BytesIO(content))
    return path


def test_table_omits_baby_foods_and_implausible_rows(archive_path, tmp_path):
    output_path = tmp_path / "foods.csv"

    call_command("build_usda_table", archive_path, output_path=output_path)

    assert output_path.read_text().splitlines()[1:] == [
        '00001,"Test, raw",1,44,10,1,0,,0,1/2 cup=80'
    ]


def test_missing_archive_is_named_in_the_error(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.tar\.gz"):
        call_command("build_usda_table", tmp_path / "absent.tar.gz")


@pytest.mark.parametrize(
    ("description", "expected_name"),
    [
        ("Beverages, tea, ready to drink, sweetened", "Tea, ready to drink, sweetened"),
        ("Lentils, mature seeds, cooked, boiled", "Lentils, cooked, boiled"),
        ("Chicken, broilers or fryers, thigh, raw", "Chicken, thigh, raw"),
        ("Alcoholic beverage, rice (sake)", "Rice (sake), alcoholic"),
        ("Fast foods, coleslaw", "Coleslaw (fast food)"),
        ("McDONALD'S, BIG MAC", "McDonald's, Big Mac"),
        ("Cereals, CREAM OF WHEAT, dry", "Cereal, Cream of Wheat, dry"),
    ],
)
def test_name_keeps_preparation_words(description, expected_name):
    assert format_food_name(description) == expected_name


@pytest.mark.parametrize(
    ("amount", "measure", "expected_label"),
    [
        (0.5, "cup", "1/2 cup"),
        (1, "NLEA serving", "1 serving"),
        (1, "serving 2 tbsp", "1 serving (2 tbsp)"),
    ],
)
def test_portion_label_is_readable(amount, measure, expected_label):
    assert format_portion_label(amount, measure) == expected_label


def test_medium_item_is_the_default_serving():
    portions = select_portions(parse_portions("1 cup, mashed=225|1 oz=28|1 medium=118"))

    assert portions[0]["label"] == "1 medium"


def test_food_without_a_personal_portion_is_served_as_100_g():
    assert select_portions(parse_portions("1 roast=1500")) == [{"label": "100 g", "grams": 100}]
