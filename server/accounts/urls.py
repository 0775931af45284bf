from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SignInCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/providers", views.SocialProviderListView.as_view()),
    path("auth/social", views.SocialSignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("device-token", views.DeviceTokenView.as_view()),
]
