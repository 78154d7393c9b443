"""The emails, alerts and socket events of each change. Call them inside its transaction."""

from typing import Any

from rest_framework import serializers

from chocks.notifications.alerts import AlertContent, send_alert
from chocks.notifications.emails import queue_email
from chocks.notifications.models import Alert
from chocks.notifications.sockets import SocketEventSerializer, send_event
from chocks.ppr.models import BookOut, Movement, Ppr
from chocks.ppr.wording import format_uk_time, get_status_word, list_book_out_rows, list_ppr_rows

OPERATOR_HEADINGS: dict[str, str] = {
    Ppr.Status.PENDING: "PPR request",
    Ppr.Status.CONFIRMED: "PPR auto-accepted",
    Ppr.Status.CANCELLED: "PPR cancelled",
}


class MovementChangedEventSerializer(SocketEventSerializer):
    """A PPR or book-out was created or changed. Its pilot and the operators receive this."""

    event_type = "movementChanged"
    airfield_id = serializers.UUIDField()


def send_change_event(movement: Movement) -> None:
    user_ids = list(movement.airfield.operators.values_list("id", flat=True))
    if movement.pilot_id:
        user_ids.append(movement.pilot_id)
    send_event(user_ids, MovementChangedEventSerializer(movement))


def build_alert(
    ppr: Ppr, *, title: str, target_kind: Alert.TargetKind, message: str = ""
) -> AlertContent:
    return AlertContent(
        type=Alert.Type.PPR,
        idempotency_key=f"{target_kind}/{ppr.id}/{ppr.status}",
        title=title,
        body=f"{ppr.airfield.name}\n{format_uk_time(ppr.eta)}\n{message}".strip(),
        target_kind=target_kind,
        target_id=ppr.id,
    )


def build_email_context(ppr: Ppr, heading: str) -> dict[str, Any]:
    return {"ppr": ppr, "airfield": ppr.airfield, "heading": heading, "rows": list_ppr_rows(ppr)}


def email_pilot(ppr: Ppr) -> None:
    heading = f"PPR {get_status_word(ppr)}"
    queue_email(
        recipients=[ppr.email],
        subject=f"{heading}: {ppr.airfield.name}, {format_uk_time(ppr.eta)}",
        template_name="ppr/email/pilot",
        context=build_email_context(ppr, heading),
        reply_to=ppr.airfield.email or "",
    )


def alert_pilot(ppr: Ppr) -> None:
    if ppr.pilot_id is None:
        return
    title = f"PPR {get_status_word(ppr)}"
    send_alert(
        [ppr.pilot_id],
        build_alert(
            ppr, title=title, target_kind=Alert.TargetKind.PPR, message=ppr.operator_message
        ),
    )


def notify_operators(ppr: Ppr) -> None:
    # An operator made a phoned entry, and only an operator can change it.
    if ppr.source == Movement.Source.PHONE:
        return
    operators = list(ppr.airfield.operators.all())
    title = f"{OPERATOR_HEADINGS[ppr.status]}: {ppr.registration}"
    queue_email(
        recipients=[operator.email for operator in operators],
        subject=f"{title}, {format_uk_time(ppr.eta)}",
        template_name="ppr/email/operator",
        context=build_email_context(ppr, OPERATOR_HEADINGS[ppr.status]),
        reply_to=ppr.email,
    )
    alert = build_alert(ppr, title=title, target_kind=Alert.TargetKind.OPERATOR_PPR)
    send_alert([operator.id for operator in operators], alert)


def announce_decision(ppr: Ppr) -> None:
    if ppr.email:
        email_pilot(ppr)
    alert_pilot(ppr)
    send_change_event(ppr)


def announce_request(ppr: Ppr) -> None:
    notify_operators(ppr)
    if ppr.status == Ppr.Status.CONFIRMED:
        announce_decision(ppr)
    else:
        send_change_event(ppr)


def announce_cancellation(ppr: Ppr) -> None:
    notify_operators(ppr)
    send_change_event(ppr)


def announce_removed_book_out(book_out: BookOut) -> None:
    """Notify the pilot that an operator cancelled `book_out`. A phoned entry has no recipient."""
    airfield, heading = book_out.airfield, "Book-out removed"
    departure_time = format_uk_time(book_out.etd)
    if book_out.email:
        rows = list_book_out_rows(book_out)
        queue_email(
            recipients=[book_out.email],
            subject=f"{heading}: {airfield.name}, {departure_time}",
            template_name="ppr/email/removed_book_out",
            context={"airfield": airfield, "heading": heading, "rows": rows},
            reply_to=airfield.email or "",
        )
    if book_out.pilot_id:
        alert = AlertContent(
            type=Alert.Type.PPR,
            idempotency_key=f"{Alert.TargetKind.BOOK_OUT}/{book_out.id}",
            title=heading,
            body=f"{airfield.name}\n{departure_time}",
            target_kind=Alert.TargetKind.BOOK_OUT,
            target_id=book_out.id,
        )
        send_alert([book_out.pilot_id], alert)
