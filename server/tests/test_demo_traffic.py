import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.positions.models import Position
from dev.demo import accounts, flyouts
from dev.demo_traffic import move_aircraft


@pytest.mark.parametrize(
    "now", ["2027-07-10T22:59:40Z", "2027-07-10T23:00:05Z", "2028-02-29T03:00Z"]
)
def test_demo_aircraft_move_at_any_later_time(db, time_machine, now):
    time_machine.move_to("2027-07-10T09:00Z", tick=False)
    for icao in ("EGHN", "EGBP"):
        AirfieldFactory().sources.create(
            name="ourairports", updated_on="2027-01-01", imported_values={"icao": icao}
        )
    accounts.load_demo_data()
    flyouts.load_demo_data()

    time_machine.move_to(now, tick=False)
    flyouts.load_demo_data()
    move_aircraft()
    latitudes = list(Position.objects.values_list("latitude", flat=True))
    time_machine.shift(5)
    move_aircraft()

    assert Position.objects.exclude(latitude__in=latitudes).count() == 7
