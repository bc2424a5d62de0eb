from django.urls import path

from chat import views

urlpatterns = [
    path("messages", views.MessagesView.as_view()),
    path("messages/recover", views.RecoveryView.as_view()),
    path("threads/<uuid:id>/messages", views.ThreadMessagesView.as_view()),
    path("uploads", views.UploadsView.as_view()),
    path("uploads/<uuid:id>", views.UploadView.as_view()),
]
