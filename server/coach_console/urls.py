from django.urls import path

from coach_console import views
from coach_console.admin import operator_site

urlpatterns = [
    path("members", views.MemberListView.as_view()),
    path("members/<uuid:id>", views.MemberDetailView.as_view()),
    path("members/<uuid:id>/records", views.MemberRecordsView.as_view()),
    path("members/<uuid:id>/changes", views.MemberChangesView.as_view()),
    path("members/<uuid:id>/targets", views.TargetsView.as_view()),
    path("members/<uuid:id>/resolution", views.ResolutionView.as_view()),
    path("members/<uuid:id>/notes", views.NoteListView.as_view()),
    path("members/<uuid:id>/notes/<uuid:note>", views.NoteView.as_view()),
    path("saved-replies", views.SavedReplyListView.as_view()),
    path("saved-replies/<uuid:id>", views.SavedReplyView.as_view()),
    path("admin/", operator_site.urls),
]
