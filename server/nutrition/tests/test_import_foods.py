import pytest
from django.core.management import CommandError, call_command

from nutrition.importing.table import MAX_FILE_BYTES
from nutrition.models import Food
from nutrition.tests.factories import create_food

pytestmark = pytest.mark.django_db

HEADER = "name,serving_g,kcal,carbs_g,protein_g,fat_g"
ROW = "Crêpe,50,100,12.5,3,4"


@pytest.fixture
def import_text(tmp_path):
    def run_import(text, *arguments, file_encoding="utf-8"):
        path = tmp_path / "foods.csv"
        path.write_bytes(text.encode(file_encoding))
        call_command("import_foods", path, "--region=intl", "--source=Test table", *arguments)

    return run_import


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"{HEADER}\n{ROW}\n", id="plain"),
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="BOM and CRLF"),
        pytest.param(f"Food table 2026\n\n{HEADER}\n,,,,,\n{ROW}\n\n", id="title and blank rows"),
        pytest.param(f"{HEADER}\n,g,kcal,g,g,g\n{ROW}", id="units row"),
        pytest.param(f'{HEADER}\nCrêpe,500,"1,000",125,30.5,40', id="thousands comma"),
        pytest.param(
            HEADER.replace(",", ";") + "\nCrêpe;500;1.000;125;30,5;40", id="thousands point"
        ),
        pytest.param(f"{HEADER}\nCrêpe,50.0,100,12.500,3,4", id="three decimals"),
        pytest.param(f"{HEADER},,\n{ROW},,", id="empty trailing columns"),
        pytest.param(f"{HEADER}\n{ROW}\n{HEADER}", id="repeated header"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", "\t"), id="tabs"),
        pytest.param(f"{HEADER}\n{ROW}".replace(",", " , "), id="padded cells"),
        pytest.param(
            f"sep=;\n{HEADER}\n{ROW}".replace(",", ";").replace(".", ","), id="decimal comma"
        ),
        pytest.param(f"{HEADER}\nCrêpe,50 g,100 kcal,12.5g,3,4", id="units"),
        pytest.param(f"{HEADER}\nCre\u0302pe,50,100,12.5,3,4", id="decomposed accent"),
        pytest.param(f'{HEADER}\nCrêpe,500,"1,000.0",125,30,40', id="grouped digits"),
        pytest.param(
            "Fat (g),Food Name,Energy (kcal),Carbohydrate (g),Protein (g),Weight (g),Sodium\n"
            "4,Crêpe,100,12.5,3,50,80",
            id="other headings",
        ),
    ],
)
def test_spreadsheet_variants_give_the_same_food(import_text, text):
    import_text(text)

    assert Food.objects.values_list("name", "kcal", "carbs_g").get() == ("Crêpe", 200, 25)


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        ("Bun,50,100,abc,3,4", "row 3: carbs_g must be a number of g, 0 or more, got 'abc'"),
        ("Bun,50,100,-1,3,4", "row 3: carbs_g must be a number"),
        ("Bun,50,100,nan,3,4", "row 3: carbs_g must be a number"),
        ("Bun,50,418 kJ,12,3,4", "row 3: kcal must be a number of kcal"),
        ("Bun,50,100,,3,4", "row 3: carbs_g is required"),
        ("Bun,0,100,12,3,4", "row 3: serving_g must be 0.1 or more"),
        ("Bun,,100,12,3,4", "row 3: serving_g is empty; pass --per-100-g"),
        ("Bun,9000,100,12,3,4", "row 3: serving_g: Ensure this value is less than"),
        (",50,100,12,3,4", "row 3: name is empty"),
        ("B\0un,50,100,12,3,4", "row 3: a cell contains a NUL"),
        ("Bun,50,100,12,5,3,4", "row 3: has 7 cells but the header has 6"),
        ("Bun,50,418,12,3,4", "row 3: energy is 836 kcal per 100 g"),
        ("Bun,10,100,12,3,4", "row 3: carbs, protein, fat and alcohol add up to 190.0 g"),
        ("CRÊPE,50,100,12,3,4", "row 3: 'CRÊPE' repeats row 2"),
    ],
)
def test_error_names_the_row_and_cause(import_text, row, expected_error):
    with pytest.raises(CommandError) as error:
        import_text(f"{HEADER}\n{ROW}\n{row}")

    assert expected_error in str(error.value)


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("", "no header"),
        (f'{HEADER}\nBun,500,"1,000",125,30,40', "row 2: kcal '1,000' is ambiguous"),
        (HEADER, "no rows follow the header"),
        ("name,kcal,protein_g,fat_g\nBun,1,1,1", "row 1: the header lacks carbs_g"),
        (f"{HEADER},Carbs\n{ROW},9", "2 columns are headed carbs_g"),
        (f"{HEADER},region\n{ROW},Mars", "row 2: region must be one of"),
        (f"{HEADER},id\n{ROW},dish:absent", "row 2: id 'dish:absent' is not in the catalog"),
        pytest.param(" " * (MAX_FILE_BYTES + 1), "is larger than", id="oversized"),
    ],
)
def test_unusable_file_names_the_cause(import_text, text, expected_error):
    with pytest.raises(CommandError, match=expected_error):
        import_text(text)


def test_one_invalid_row_imports_nothing(import_text):
    with pytest.raises(CommandError):
        import_text(f"{HEADER}\n{ROW}\nBun,50,100,abc,3,4")

    assert not Food.objects.exists()


def test_undecodable_file_names_the_encoding_option(import_text):
    with pytest.raises(CommandError, match="--encoding"):
        import_text(f"{HEADER}\n{ROW}", file_encoding="cp1252")


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_reads_the_named_encoding(import_text, encoding):
    import_text(f"{HEADER}\n{ROW}", f"--encoding={encoding}", file_encoding=encoding)

    assert Food.objects.get().name == "Crêpe"


def test_per_100_g_nutrients_are_not_scaled_by_the_serving(import_text):
    import_text(f"{HEADER}\n{ROW}", "--per-100-g")

    assert Food.objects.values_list("serving_g", "carbs_g").get() == (50, 12.5)


def test_fiber_is_added_to_available_carbohydrate(import_text):
    import_text(f"{HEADER},fibre\n{ROW},1", "--carbs-exclude-fiber")

    assert Food.objects.get().carbs_g == 27


@pytest.mark.parametrize(("cell", "expected_fiber_g"), [("", None), ("N", None), ("Tr", 0)])
def test_unknown_fiber_is_null_and_a_trace_is_zero(import_text, cell, expected_fiber_g):
    import_text(f"{HEADER},fibre\n{ROW},{cell}")

    assert Food.objects.get().fiber_g == expected_fiber_g


def test_row_with_a_stored_name_replaces_the_estimate(import_text):
    create_food("dish:crepe", name="crêpe", region="intl", is_estimate=True)

    import_text(f"{HEADER}\n{ROW}")

    stored_values = Food.objects.values_list("id", "carbs_g", "is_estimate", "is_operator_managed")
    assert stored_values.get() == ("dish:crepe", 25, False, True)


def test_row_with_an_id_corrects_that_food(import_text):
    create_food("dish:pancake")

    import_text(f"{HEADER},id\n{ROW},dish:pancake")

    assert Food.objects.values_list("id", "name").get() == ("dish:pancake", "Crêpe")


def test_importing_twice_creates_one_food(import_text):
    import_text(f"{HEADER}\n{ROW}")
    import_text(f"{HEADER}\n{ROW}")

    assert Food.objects.count() == 1


def test_dry_run_saves_nothing(import_text):
    import_text(f"{HEADER}\n{ROW}", "--dry-run")

    assert not Food.objects.exists()
