from django.urls import path
from rest_framework.routers import SimpleRouter

from sync import views
from sync.registry import list_record_types
from sync.viewsets import build_record_viewset

router = SimpleRouter(trailing_slash=False)
for record_type in list_record_types():
    router.register(record_type.path, build_record_viewset(record_type), record_type.collection)

urlpatterns = [
    path("sync", views.SyncView.as_view()),
    path("sync/recent", views.RecentRecordsView.as_view()),
    *router.urls,
]
