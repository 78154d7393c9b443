from django.urls import path

from chocks.accounts import views

urlpatterns = [
    path("auth/request-code", views.RequestCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
]
