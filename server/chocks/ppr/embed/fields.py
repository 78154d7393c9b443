from typing import Any

from django import forms

REQUIRED_MESSAGE = {"required": "Fill this in"}


def build_text_field(label: str, *, required: bool = True, **attributes: str) -> forms.Field:
    widget = forms.TextInput(attributes)
    return forms.CharField(
        label=label, required=required, widget=widget, error_messages=REQUIRED_MESSAGE
    )


def build_choice_field(label: str, choices: list[tuple[int, str]]) -> forms.Field:
    return forms.ChoiceField(
        label=label, choices=[("", "Choose"), *choices], error_messages=REQUIRED_MESSAGE
    )


def build_date_field(label: str, **options: Any) -> forms.Field:
    widget = forms.DateInput({"type": "date"}, format="%Y-%m-%d")
    return forms.DateField(label=label, widget=widget, error_messages=REQUIRED_MESSAGE, **options)


def build_time_field(label: str, **options: Any) -> forms.Field:
    widget = forms.TimeInput({"type": "time"})
    return forms.TimeField(label=label, widget=widget, error_messages=REQUIRED_MESSAGE, **options)
