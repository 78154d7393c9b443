from collections.abc import Collection
from datetime import date
from uuid import UUID, uuid4

from chocks.accounts.models import User
from chocks.notifications.alerts import AlertContent, send_alert
from chocks.notifications.emails import queue_email
from chocks.notifications.models import Alert


def send_group_notice(
    user_ids: Collection[UUID],
    *,
    title: str,
    body: str,
    target_kind: Alert.TargetKind,
    target_id: UUID,
    target_date: date | None = None,
) -> None:
    """Report a change in a syndicate or a Fly-Out by alert and by email.

    `title` and `body` must not name a user, since they outlast that user's account.
    """
    content = AlertContent(
        type=Alert.Type.GROUPS,
        idempotency_key=str(uuid4()),
        title=title,
        body=body,
        target_kind=target_kind,
        target_id=target_id,
        target_date=target_date,
    )
    send_alert(user_ids, content)
    queue_email(
        recipients=User.objects.filter(id__in=user_ids).values_list("email", flat=True),
        subject=title,
        template_name="notifications/group_notice",
        context={"title": title, "body": body},
    )
