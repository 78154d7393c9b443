from django.urls import path

from chocks.airfields import views

urlpatterns = [path("airfields", views.GuideView.as_view())]
