"""The demo pilot's licence, ratings, medical, expenses and paper totals, dated from today."""

from datetime import date, timedelta
from typing import Any

from chocks.core.uk_time import get_uk_today
from dev.demo.accounts import get_demo_user
from dev.demo.records import get_demo_id, push_demo_records


def get_relative_date(day_offset: int) -> date:
    return get_uk_today() + timedelta(days=day_offset)


def build_qualification(kind: str, **values: Any) -> dict[str, Any]:
    return {
        "id": get_demo_id(f"qualification/{kind}"),
        "kind": kind,
        "name": "",
        "licence_type": None,
        "aircraft_class": None,
        "issue_date": None,
        "expiry_date": None,
        "is_reminder_enabled": True,
        **values,
    }


def build_qualifications() -> list[dict[str, Any]]:
    return [
        build_qualification("licence", licence_type="ppl", issue_date=get_relative_date(-2080)),
        build_qualification(
            "classRating", aircraft_class="sep", expiry_date=get_relative_date(112)
        ),
        build_qualification("otherRating", name="Night rating"),
        build_qualification("medical", name="Class 2 medical", expiry_date=get_relative_date(490)),
    ]


def build_expense(
    category: str, description: str, amount_gbp: str, first_date: date, **values: Any
) -> dict[str, Any]:
    return {
        "id": get_demo_id(f"expense/{description}"),
        "category": category,
        "description": description,
        "amount_gbp": amount_gbp,
        "date": first_date,
        "recurrence": "once",
        "end_date": None,
        "amount_changes": [],
        **values,
    }


def build_expenses() -> list[dict[str, Any]]:
    dues_increase = {"from_date": get_relative_date(-370).replace(day=1), "amount_gbp": "95"}
    return [
        build_expense(
            "dues",
            "Syndicate dues",
            "85",
            get_relative_date(-730).replace(day=1),
            recurrence="monthly",
            amount_changes=[dues_increase],
        ),
        build_expense(
            "dues", "Club membership", "120", get_relative_date(-455), recurrence="yearly"
        ),
        build_expense("medicalAndLicence", "Class 2 medical", "215", get_relative_date(-240)),
        build_expense("kit", "Southern England chart", "21.99", get_relative_date(-290)),
        build_expense("kit", "Headset", "349", get_relative_date(-560)),
    ]


def build_brought_forward() -> dict[str, Any]:
    return {
        "id": get_demo_id("brought-forward"),
        "as_at_date": get_relative_date(-740),
        "aircraft_class": "sep",
        "p1_minutes": 88 * 60 + 20,
        "p2_minutes": 0,
        "dual_minutes": 64 * 60 + 35,
        "instructor_minutes": 0,
        "night_minutes": 7 * 60 + 10,
        "ifr_minutes": 0,
        "instrument_minutes": 2 * 60 + 15,
        "day_landing_count": 304,
        "night_landing_count": 16,
    }


def load_demo_data() -> None:
    pilot = get_demo_user("pilot")
    push_demo_records(pilot, "qualification", build_qualifications())
    push_demo_records(pilot, "expense", build_expenses())
    push_demo_records(pilot, "broughtForward", [build_brought_forward()])
