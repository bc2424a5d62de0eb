from django.urls import include, path

from common.discovery import import_feature_modules
from common.health import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    *(path("", include(module)) for module in import_feature_modules("urls")),
]

handler400 = "common.errors.respond_bad_request"
handler404 = "common.errors.respond_not_found"
handler500 = "common.errors.respond_server_error"
