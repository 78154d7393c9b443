import pytest

from chocks.logbook.tests.devices import Device, build_change, build_flight


@pytest.fixture
def device(pilot):
    return Device(pilot)


@pytest.fixture
def stored_flight(device):
    """A flight that `device` pushed as revision 1."""
    flight = build_flight(remarks="original")
    device.push_changes(build_change(flight))
    return flight
