from django.urls import include, path

from common.discovery import import_package_modules
from config import urls

urlpatterns = [
    *urls.urlpatterns,
    *(path("dev/", include(module)) for module in import_package_modules("dev.routes")),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
