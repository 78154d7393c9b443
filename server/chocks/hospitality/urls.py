from django.urls import path

from chocks.hospitality.views import HospitalityView

urlpatterns = [path("hospitality", HospitalityView.as_view())]
