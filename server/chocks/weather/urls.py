from django.urls import path

from chocks.weather.stations.views import OperatorStationView, receive_upload
from chocks.weather.views import WeatherView

urlpatterns = [
    path("weather/<uuid:airfield_id>", WeatherView.as_view()),
    path("weatherstation/updateweatherstation.php", receive_upload),
    path("operator/airfields/<uuid:airfield_id>/weather-station", OperatorStationView.as_view()),
]
