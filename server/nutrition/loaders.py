from nutrition.services import load_bundled_foods


def load_content() -> None:
    load_bundled_foods()
