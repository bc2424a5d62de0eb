from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/devices", views.DeviceListView.as_view()),
    path("me/devices/<uuid:id>", views.DeviceView.as_view()),
]
