import pytest


@pytest.fixture(autouse=True)
def fix_clock(time_machine):
    time_machine.move_to("2027-07-10T12:00Z")
