from django.urls import path

from chocks.fuel_prices.views import FuelPricesView

urlpatterns = [path("fuel-prices/<uuid:airfield_id>", FuelPricesView.as_view())]
