from datetime import date

import pytest

from chocks.weather.reports.decoding import decode_metar, decode_taf


def decode_groups(groups):
    return decode_metar(f"METAR EGVO 081150Z {groups}", date(2027, 1, 8))


def decode_change(groups):
    raw_text = f"TAF EGVO 311700Z 3118/0118 28014KT 9999 SCT028 {groups}"
    return decode_taf(raw_text, date(2026, 12, 31))["periods"][1]


def test_missing_groups_are_unknown():
    assert decode_groups("AUTO /////KT //// VV/// ///// Q////")["conditions"] == {
        "wind": None,
        "qnh_hpa": None,
        "visibility_m": None,
        "cloud_base_ft": None,
        "is_clear_of_low_cloud": False,
        "temperature_c": None,
        "dew_point_c": None,
    }


def test_zero_values_are_not_unknown():
    assert decode_groups("00000KT 0000 FZFG VV000 00/M01 Q0998")["conditions"] == {
        "wind": {"direction_deg": 0, "speed_kt": 0, "gust_kt": None},
        "qnh_hpa": 998,
        "visibility_m": 0,
        "cloud_base_ft": 0,
        "is_clear_of_low_cloud": False,
        "temperature_c": 0,
        "dew_point_c": -1,
    }


def test_temperature_is_kept_without_a_dew_point():
    conditions = decode_groups("23014KT 9999 BKN024 16/// Q1027")["conditions"]

    assert (conditions["temperature_c"], conditions["dew_point_c"]) == (16, None)


def test_variable_wind_has_no_direction():
    wind = decode_groups("VRB04G15KT CAVOK 07/00 Q1020")["conditions"]["wind"]

    assert wind == {"direction_deg": None, "speed_kt": 4, "gust_kt": 15}


def test_inches_of_mercury_become_hectopascals():
    assert decode_groups("28014KT 9999 CLR 07/00 A3023")["conditions"]["qnh_hpa"] == 1023.71


@pytest.mark.parametrize("groups", ["CAVOK", "9999 NCD", "9999 NSC"])
def test_report_of_no_cloud_is_clear(groups):
    assert decode_groups(f"28014KT {groups} 07/00 Q1020")["conditions"]["is_clear_of_low_cloud"]


def test_cloud_base_is_the_lowest_layer():
    assert (
        decode_groups("28014KT 9999 BKN035/// FEW020CB Q1020")["conditions"]["cloud_base_ft"]
        == 2000
    )


def test_cumulonimbus_without_a_layer_is_kept():
    assert decode_groups("28014KT 9999 VCSH //////CB Q1020")["elements"]["codes"] == ["VCSH", "CB"]


def test_trend_is_separate_from_the_observation():
    decoded = decode_groups("28014KT 9999 SCT028 07/00 Q1020 TEMPO 4000 SHRA RMK BLU TEMPO GRN")

    assert decoded["conditions"]["visibility_m"] == 9999
    assert [trend["elements"]["visibility_m"] for trend in decoded["trends"]] == [4000]


def test_probability_applies_to_the_following_tempo():
    period = decode_change("PROB30 TEMPO 3120/3124 3000 TSRA BKN008CB")

    assert (period["change"], period["probability_percent"]) == ("TEMPO", 30)


def test_transition_can_cross_the_end_of_the_year():
    period = decode_change("BECMG 3123/0102 BKN008")

    assert period["starts_at"] == "2026-12-31T23:00:00+00:00"
    assert period["ends_at"] == "2027-01-01T02:00:00+00:00"


def test_clearing_cloud_is_kept():
    assert decode_change("BECMG 3120/3122 NSC")["elements"]["codes"] == ["NSC"]
