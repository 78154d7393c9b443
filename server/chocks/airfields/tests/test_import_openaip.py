import pytest
from django.core.management import CommandError, call_command

from chocks.airfields.models import Airfield, Frequency, Runway
from chocks.airfields.services import edit_airfield
from chocks.airfields.tests.imports import (
    OPENAIP_AIRPORT,
    OPENAIP_RUNWAY,
    import_openaip,
    import_ourairports,
    run_import,
)

pytestmark = pytest.mark.django_db

IMPORT_ORDERS = [(import_ourairports, import_openaip), (import_openaip, import_ourairports)]


def build_position(latitude):
    return {"geometry": {"coordinates": [-1.235, latitude]}}


@pytest.mark.parametrize(
    ("airport", "field_name", "expected"),
    [
        ({"name": "ST MARY'S/RAF CAMP"}, "name", "St Mary's/RAF Camp"),
        ({"elevation": {"value": 168, "unit": 0}}, "elevation_ft", 551),
        ({"ppr": False}, "is_ppr_required", None),
        ({"ppr": True}, "is_ppr_required", True),
        ({"private": True}, "is_private", False),
        ({"skydiveActivity": True}, "overhead_join", "prohibited"),
        ({"services": {"fuelTypes": [1, 5, 6]}}, "fuels", ["avgas", "ul91"]),
        ({"services": {"passengerFacilities": [0, 5]}}, "facilities", ["cafe"]),
    ],
)
def test_airport_irregularity(airport, field_name, expected):
    import_openaip([airport])

    assert getattr(Airfield.objects.get(), field_name) == expected


@pytest.mark.parametrize(
    ("runway", "field_name", "expected"),
    [
        ({"turnDirection": 2}, "circuit_direction", None),
        ({"turnDirection": 1}, "circuit_direction", "left"),
        ({"turnDirection": 0}, "circuit_direction", "right"),
        ({"trueHeading": 77}, "true_heading_deg", 77),
        ({"trueHeading": 80}, "true_heading_deg", None),
        ({"operations": 1}, "is_closed", True),
        ({"surface": {"mainComposite": 22}}, "surface", None),
        ({"dimension": {"length": {"value": 0, "unit": 0}}}, "length_m", None),
    ],
)
def test_runway_irregularity(runway, field_name, expected):
    import_openaip([{"runways": [OPENAIP_RUNWAY | runway]}])

    assert getattr(Runway.objects.get(), field_name) == expected


def test_take_off_only_end_is_not_a_landing_direction():
    take_off_end = OPENAIP_RUNWAY | {"designator": "26", "takeOffOnly": True}

    import_openaip([{"runways": [OPENAIP_RUNWAY, take_off_end]}])

    assert Runway.objects.get().designator == "08"


@pytest.mark.parametrize(
    ("airport", "expected_reason"),
    [
        ({"type": 7}, "sites of type heliport"),
        ({"type": 8, "runways": [OPENAIP_RUNWAY]}, "closed airfields"),
        ({"geometry": None}, "malformed records"),
        ({"frequencies": [{"value": "352", "unit": 1}]}, "frequencies outside the VHF voice band"),
    ],
)
def test_skipped_record_is_counted(airport, expected_reason):
    assert f"Skipped {expected_reason}: 1" in import_openaip([{}, {"_id": "a2", **airport}])


@pytest.mark.parametrize("importers", IMPORT_ORDERS)
def test_sources_merge_alike_in_either_order(importers):
    for import_source in importers:
        import_source()

    merged = Airfield.objects.values_list("name", "elevation_ft", "frequencies__label").get()
    assert merged == ("Popham Airfield", 550, "Popham Radio")


def test_equal_code_outranks_a_nearer_position():
    import_ourairports([{}, {"id": "2", "ident": "GB-0002", "latitude_deg": "51.22"}])

    import_openaip([{"icaoCode": "EGHP", **build_position(51.22)}])

    assert Frequency.objects.get().airfield.icao == "EGHP"


@pytest.mark.parametrize(("latitude", "expected_count"), [(51.207, 1), (51.208, 2)])
def test_record_without_a_code_merges_within_1500_metres(latitude, expected_count):
    import_ourairports()

    import_openaip([build_position(latitude)])

    assert Airfield.objects.count() == expected_count


def test_site_that_ourairports_marks_closed_is_not_published():
    import_ourairports([{"type": "closed"}])

    import_openaip()

    assert not Airfield.objects.filter_public().exists()


def test_later_ourairports_import_removes_a_closed_site():
    import_openaip()

    import_ourairports([{"type": "closed"}])

    assert not Airfield.objects.filter_public().exists()


def test_import_keeps_edited_frequencies():
    import_ourairports()
    frequencies = [{"label": "SafetyCom", "mhz": "135.480"}]
    edit_airfield(Airfield.objects.get(), {"frequencies": frequencies}, source="operator")

    import_openaip()

    assert Frequency.objects.get().label == "SafetyCom"


@pytest.mark.parametrize("text", ["", "[]", '[{"_id": "a1", "na', '{"features": []}'])
def test_unusable_download_is_refused(text):
    with pytest.raises(CommandError, match="Nothing was changed"):
        run_import("import_openaip", {"gb_apt.json": text}, "gb_apt.json")


def test_download_tolerates_the_invalid_content_encoding_header(respx_mock):
    url = "https://openaip.test/gb_apt.json"
    respx_mock.get(url).respond(json=[OPENAIP_AIRPORT], headers={"Content-Encoding": "utf-8"})

    call_command("import_openaip", url)

    assert Airfield.objects.get().name == "Popham"
