"""The forms parse and word the input. Their rules are the API's serializers and time limits."""

from datetime import UTC, date, datetime, time
from typing import Any, ClassVar
from uuid import uuid4

from django import forms
from rest_framework.serializers import Serializer

from chocks.core.errors import ApiError
from chocks.core.uk_time import UK_TIME_ZONE, get_uk_today
from chocks.ppr.embed.fields import (
    REQUIRED_MESSAGE,
    build_choice_field,
    build_date_field,
    build_text_field,
    build_time_field,
)
from chocks.ppr.input_serializers import BookOutDetailsSerializer, PprDetailsSerializer
from chocks.ppr.models import MAX_PERSONS_ON_BOARD, Movement
from chocks.ppr.time_limits import MAX_DAYS_AHEAD, validate_book_out_time, validate_ppr_times
from chocks.ppr.wording import format_duration

ENDURANCE_CHOICES = [(minutes, format_duration(minutes)) for minutes in range(30, 12 * 60 + 1, 15)]

# The form field and the wording for each code that `time_limits` raises.
TIME_ERRORS = {
    "eta_in_past": ("arrival_time", "That time has already passed"),
    "eta_too_late": ("arrival_date", f"Pick a date within {MAX_DAYS_AHEAD} days"),
    "invalid_stay": ("departure_time", "Leave after you arrive, and within a month"),
    "etd_out_of_range": ("departure_time", "Enter a time from now until the end of tomorrow"),
}


def combine_uk_time(day: date, clock_time: time, field_name: str) -> datetime:
    """A time that occurs twice in October is the first. One skipped in March is an error."""
    instant = datetime.combine(day, clock_time, UK_TIME_ZONE).astimezone(UTC)
    if instant.astimezone(UK_TIME_ZONE).time() != clock_time:
        raise forms.ValidationError({field_name: "The clocks go forward then. Pick another time"})
    return instant


class MovementForm(forms.Form):
    """After validation, `details` holds the output of `serializer_class`."""

    serializer_class: ClassVar[type[Serializer]]
    # The title and the field names of each row, for the card that describes the flight.
    flight_section: ClassVar[tuple[str, list[list[str]]]]
    details: dict[str, Any]

    registration = build_text_field("Registration", autocapitalize="characters")
    aircraft_type = build_text_field("Type (optional)", required=False)
    persons_on_board = build_choice_field(
        "People on board", [(count, str(count)) for count in range(1, MAX_PERSONS_ON_BOARD + 1)]
    )
    pilot_name = build_text_field("Name", autocomplete="name")
    phone = build_text_field("Mobile number", type="tel", autocomplete="tel")
    email = forms.EmailField(
        label="Email address",
        max_length=254,
        widget=forms.EmailInput({"autocomplete": "email"}),
        error_messages=REQUIRED_MESSAGE,
    )
    notes = forms.CharField(
        label="Notes (optional)", required=False, widget=forms.Textarea({"rows": 3})
    )

    def list_sections(self) -> list[tuple[str, list[list[forms.BoundField]]]]:
        sections = [
            self.flight_section,
            ("Aircraft", [["registration", "aircraft_type"], ["persons_on_board"]]),
            ("You", [["pilot_name"], ["phone"], ["email"], ["notes"]]),
        ]
        return [(title, [[self[name] for name in row] for row in rows]) for title, rows in sections]

    def clean_email(self) -> str:
        return self.cleaned_data["email"].lower()

    def clean(self) -> None:
        if self.errors:
            return
        try:
            times = self.parse_times(**self.cleaned_data)
        except ApiError as error:
            self.add_error(*TIME_ERRORS[error.default_code])
            return
        serializer = self.serializer_class(data={**self.cleaned_data, **times, "id": uuid4()})
        if serializer.is_valid():
            self.details = serializer.validated_data
        for name, [detail, *_] in serializer.errors.items():
            is_too_long = detail.code == "max_length"
            self.add_error(name, "That’s too long" if is_too_long else "That doesn’t look right")

    def parse_times(self, **values: Any) -> dict[str, datetime | None]:
        raise NotImplementedError


class PprForm(MovementForm):
    serializer_class = PprDetailsSerializer
    flight_section = (
        "Your visit, in UK time",
        [["arrival_date", "arrival_time"], ["departure_date", "departure_time"], ["origin"]],
    )

    arrival_date = build_date_field("Arriving on", initial=get_uk_today)
    arrival_time = build_time_field("Arrival time")
    departure_date = build_date_field("Leaving on", required=False, help_text="If another day")
    departure_time = build_time_field("Departure time", required=False, help_text="If you know it")
    origin = build_text_field("Flying from")

    def parse_times(self, **values: Any) -> dict[str, datetime | None]:
        eta = combine_uk_time(values["arrival_date"], values["arrival_time"], "arrival_time")
        departure_date = values["departure_date"] or values["arrival_date"]
        etd = None
        if values["departure_time"] is not None:
            etd = combine_uk_time(departure_date, values["departure_time"], "departure_time")
        elif departure_date != values["arrival_date"]:
            raise forms.ValidationError({"departure_time": "Enter the time you’ll leave"})
        validate_ppr_times(eta=eta, etd=etd, source=Movement.Source.WEBSITE)
        return {"eta": eta, "etd": etd}


class BookOutForm(MovementForm):
    serializer_class = BookOutDetailsSerializer
    flight_section = (
        "Your flight, in UK time",
        [["departure_date", "departure_time"], ["destination", "endurance_minutes"]],
    )

    departure_date = build_date_field("Leaving on", initial=get_uk_today)
    departure_time = build_time_field("Departure time")
    destination = build_text_field("Flying to", placeholder="Or “Local”")
    endurance_minutes = build_choice_field("Endurance", ENDURANCE_CHOICES)

    def parse_times(self, **values: Any) -> dict[str, datetime | None]:
        etd = combine_uk_time(values["departure_date"], values["departure_time"], "departure_time")
        validate_book_out_time(etd=etd, source=Movement.Source.WEBSITE)
        return {"etd": etd}
