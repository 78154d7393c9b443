"""The pages use no cookie: the code step carries the visitor's details in hidden fields.

They are exempt from CSRF checks because a request has no authority without its emailed code, or
the nonce of a form that was sent with one.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.clickjacking import xframe_options_exempt
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from chocks.accounts.email_codes import consume_email_code, send_email_code
from chocks.accounts.models import User
from chocks.airfields.models import Airfield
from chocks.core.throttles import enforce_rate_limit
from chocks.ppr.embed.earlier_movements import cancel_earlier_movement, list_earlier_movements
from chocks.ppr.embed.forms import BookOutForm, MovementForm, PprForm
from chocks.ppr.models import BookOut, Movement, Ppr
from chocks.ppr.services import Sender, create_book_out, create_ppr
from chocks.ppr.transitions import cancel_locked_book_out, cancel_locked_ppr
from chocks.ppr.wording import Row, describe_movement, list_book_out_rows, list_ppr_rows

CODE_PURPOSE = "embedded-form"
MAX_CODES_PER_CLIENT_PER_HOUR = 10

ERROR_WORDING = {
    "invalid_code": "That code is wrong or has expired. Check it, or ask for a new one.",
    "email_unavailable": "We couldn’t send the email just now. Please try again shortly.",
    "throttled": "Too many tries. Wait a while, or phone the airfield.",
    "already_sent": "The airfield already has this flight, with the details you first sent.",
    "eta_in_past": "That arrival time has just passed. Edit your details.",
    "etd_out_of_range": "That departure time has just passed. Edit your details.",
    "no_operator": "The airfield no longer reads this form. Please phone them.",
}


@dataclass(frozen=True)
class FormKind:
    template_name: str
    form_class: type[MovementForm]
    model: type[Ppr] | type[BookOut]
    create_movement: Callable[..., Ppr | BookOut]
    cancel_locked_movement: Callable[[Any], None]
    list_rows: Callable[[Any], list[Row]]


PPR = FormKind("ppr/embed/ppr.html", PprForm, Ppr, create_ppr, cancel_locked_ppr, list_ppr_rows)
BOOK_OUT = FormKind(
    "ppr/embed/book_out.html",
    BookOutForm,
    BookOut,
    create_book_out,
    cancel_locked_book_out,
    list_book_out_rows,
)


def get_movement_id(airfield: Airfield, nonce: str) -> UUID:
    """The ID is a hash of `nonce`, so knowing an ID is not enough to read its record here."""
    return uuid5(airfield.id, nonce)


def build_result_context(movement: Ppr | BookOut, kind: FormKind, nonce: str) -> dict[str, Any]:
    return {
        "movement": movement,
        "rows": kind.list_rows(movement),
        "nonce": nonce,
        "earlier_movements": [
            (earlier.id, describe_movement(earlier)) for earlier in list_earlier_movements(movement)
        ],
    }


def send_code(request: HttpRequest, form: MovementForm) -> dict[str, Any]:
    """Return the context of the next page. The email contains none of the visitor's text."""
    if not form.is_valid():
        return {}
    try:
        enforce_rate_limit(
            scope=CODE_PURPOSE,
            identity=BaseThrottle().get_ident(Request(request)),
            limit=MAX_CODES_PER_CLIENT_PER_HOUR,
            window=timedelta(hours=1),
        )
        send_email_code(email=form.cleaned_data["email"], purpose=CODE_PURPOSE)
    except APIException as error:
        return {"error": ERROR_WORDING[error.default_code]}
    return {"nonce": uuid4()}


def submit_with_code(
    request: HttpRequest, form: MovementForm, airfield: Airfield, kind: FormKind
) -> dict[str, Any]:
    """Return the context of the next page."""
    if not form.is_valid():
        return {}
    nonce = request.POST.get("nonce") or str(uuid4())
    email = form.cleaned_data["email"]
    code = "".join(request.POST.get("code", "").split())
    sender = Sender(Movement.Source.WEBSITE, email, User.objects.filter(email=email).first())
    details = {**form.details, "id": get_movement_id(airfield, nonce)}
    try:
        consume_email_code(email=email, purpose=CODE_PURPOSE, code=code)
        movement = kind.create_movement(airfield=airfield, sender=sender, details=details)
    except APIException as error:
        return {"nonce": nonce, "error": ERROR_WORDING[error.default_code]}
    return build_result_context(movement, kind, nonce)


@csrf_exempt
@never_cache
@xframe_options_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def show_form(request: HttpRequest, airfield_id: UUID, kind: FormKind) -> HttpResponse:
    airfield = Airfield.objects.filter_public().prefetch_details().filter(id=airfield_id).first()
    if airfield is None or not airfield.has_operator:
        return render(request, "ppr/embed/unavailable.html", status=404)

    form = kind.form_class(request.POST or None)
    context = {"airfield": airfield, "form": form}
    step, nonce = request.POST.get("step"), request.POST.get("nonce", "")
    # After a reload or a lost response, every step shows what the airfield already has.
    if stored_movement := kind.model.objects.filter(id=get_movement_id(airfield, nonce)).first():
        if earlier_id := request.POST.get("earlier_id"):
            context["is_earlier_cancelled"] = cancel_earlier_movement(
                stored_movement, earlier_id, kind.cancel_locked_movement
            )
        context |= build_result_context(stored_movement, kind, nonce)
    elif step == "send_code":
        context |= send_code(request, form)
    elif step == "submit":
        context |= submit_with_code(request, form, airfield, kind)
    return render(request, kind.template_name, context)
