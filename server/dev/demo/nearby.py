"""Loads the sample venues and forecourts, or removes them when the live sources are selected."""

from chocks.fuel_prices.models import Forecourt, FuelImport
from chocks.fuel_prices.services import get_fuel_price_source, import_fuel_prices
from chocks.hospitality.models import Venue
from chocks.hospitality.services import get_venue_source, import_tile, list_import_tiles
from dev.samples.places import ID_PREFIX


def load_venues() -> None:
    sample_venues = Venue.objects.filter(id__startswith=ID_PREFIX)
    if not get_venue_source().is_sample:
        sample_venues.delete()
    elif not sample_venues.exists():
        for tile in list_import_tiles():
            import_tile(tile)


def load_forecourts() -> None:
    is_sample = get_fuel_price_source().is_sample
    if is_sample != Forecourt.objects.filter(id__startswith=ID_PREFIX).exists():
        # The next import is then a full one, which replaces the other source's rows.
        FuelImport.objects.all().delete()
    if is_sample:
        import_fuel_prices()


def load_demo_data() -> None:
    load_venues()
    load_forecourts()
