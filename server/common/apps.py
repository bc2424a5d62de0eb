from django.apps import AppConfig

from common.discovery import import_feature_modules


class CommonConfig(AppConfig):
    name = "common"

    def ready(self) -> None:
        import_feature_modules("records")
        import_feature_modules("receivers")
