from django.urls import path

from lessons import views

urlpatterns = [
    path("lessons", views.LessonsView.as_view()),
    path("lessons/<int:week>/video", views.VideoLinkView.as_view()),
    path("lesson-videos/<str:token>", views.stream_video, name="lesson-video"),
    path("guides", views.GuidesView.as_view()),
    path("tips", views.TipsView.as_view()),
]
