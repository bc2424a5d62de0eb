from lessons.catalog import load_guides, load_lessons, load_tips


def load_content() -> None:
    """Fail the deployment on an invalid file. The API serves the files themselves."""
    load_lessons()
    load_guides()
    load_tips()
