import pytest
from django.core.management import CommandError

from chocks.airfields.models import Airfield, Runway
from chocks.airfields.services import appoint_operator, edit_airfield
from chocks.airfields.tests.imports import (
    AIRPORT_ROW,
    RUNWAY_ROW,
    format_csv,
    import_ourairports,
    run_import,
)

pytestmark = pytest.mark.django_db

SECOND_AIRPORT = {"id": "2", "ident": "GB-0002", "latitude_deg": "53"}
CROSS_RUNWAY = {"le_ident": "03", "he_ident": "21"}


@pytest.mark.parametrize(
    ("row", "field_name", "expected"),
    [
        ({"ident": "GB-0007", "gps_code": "EGTN"}, "icao", "EGTN"),
        ({"ident": "EGXG", "icao_code": "EGCM"}, "icao", "EGCM"),
        ({"ident": "EG34"}, "icao", None),
        ({"elevation_ft": ""}, "elevation_ft", None),
        ({"elevation_ft": "0"}, "elevation_ft", 0),
        ({"keywords": "Kemble, http://example.com"}, "search_keywords", ["Kemble"]),
    ],
)
def test_airport_irregularity(row, field_name, expected):
    import_ourairports([row])

    assert getattr(Airfield.objects.get(), field_name) == expected


@pytest.mark.parametrize(
    ("row", "field_name", "expected"),
    [
        ({"le_ident": "8"}, "designator", "08"),
        ({"le_ident": "08G"}, "designator", "08G"),
        ({"le_heading_degT": "78.6"}, "true_heading_deg", 79),
        ({"le_heading_degT": "8"}, "true_heading_deg", None),
        ({"length_ft": "3000"}, "length_m", 914),
        ({"length_ft": "0"}, "length_m", None),
        ({"surface": "Turf"}, "surface", "grass"),
        ({"surface": "grass/asphalt"}, "surface", "mixed"),
        ({"surface": "UNK"}, "surface", None),
        ({"closed": "1"}, "is_closed", True),
    ],
)
def test_runway_irregularity(row, field_name, expected):
    import_ourairports(runways=[row])

    assert getattr(Runway.objects.first(), field_name) == expected


def test_report_counts_what_was_skipped_and_why():
    output = import_ourairports(
        [{}, {"id": "2", "type": "heliport"}, {"id": "3", "latitude_deg": "nan"}],
        [{"le_ident": "96", "he_ident": "H"}],
    )

    assert output.splitlines() == [
        "1 airfields created, 0 changed, 0 removed.",
        "Skipped runway ends without a valid designator: 2",
        "Skipped sites of type heliport: 1",
        "Skipped malformed records: 1",
    ]


def test_repeated_import_keeps_the_version():
    import_ourairports()
    version = Airfield.objects.get().version

    import_ourairports()

    assert Airfield.objects.get().version == version


def test_import_updates_only_the_fields_that_nobody_edited():
    import_ourairports()
    edit_airfield(Airfield.objects.get(), {"elevation_ft": 560}, source="moderator")

    import_ourairports([{"name": "Popham Aerodrome", "elevation_ft": "540"}])

    assert Airfield.objects.values_list("name", "elevation_ft").get() == ("Popham Aerodrome", 560)


def test_import_keeps_edited_runways():
    import_ourairports()
    edit_airfield(Airfield.objects.get(), {"runways": [{"designator": "27"}]}, source="operator")

    import_ourairports([{"name": "Popham Aerodrome"}], [CROSS_RUNWAY])

    assert Runway.objects.get().designator == "27"


def test_airfield_marked_closed_is_removed():
    import_ourairports()

    import_ourairports([{"type": "closed"}])

    assert Airfield.objects.get().is_removed


def test_operated_airfield_is_never_removed(pilot):
    import_ourairports()
    appoint_operator(Airfield.objects.get(), pilot)

    import_ourairports([{"type": "closed"}])

    assert (Airfield.objects.get().is_removed, Runway.objects.count()) == (False, 2)


def test_airports_truncated_at_a_line_break_remove_nothing():
    import_ourairports([{}, SECOND_AIRPORT])

    import_ourairports([{}])

    assert Airfield.objects.filter_public().count() == 2


def test_runways_truncated_at_a_line_break_remove_nothing():
    import_ourairports([{}, SECOND_AIRPORT], [{}, CROSS_RUNWAY, {"airport_ref": "2"}])

    import_ourairports([{}, SECOND_AIRPORT], [{}])

    assert Runway.objects.count() == 6


@pytest.mark.parametrize(
    ("airports_csv", "expected_message"),
    [
        ("", "has no rows"),
        ("<html>\n<body>", "has no rows"),
        (format_csv(AIRPORT_ROW, [{}])[:-20], "is truncated"),
        (format_csv(AIRPORT_ROW, [{"iso_country": "FR"}]), "no valid UK airfield"),
    ],
)
def test_unusable_download_is_refused(airports_csv, expected_message):
    texts = {"airports.csv": airports_csv, "runways.csv": format_csv(RUNWAY_ROW, [{}])}

    with pytest.raises(CommandError, match=expected_message):
        run_import("import_ourairports", texts)
