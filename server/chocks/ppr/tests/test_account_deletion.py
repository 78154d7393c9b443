from chocks.accounts.services import delete_account
from chocks.notifications.models import Alert, OutboxEmail
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.tests.factories import PprFactory, build_book_out_body, build_ppr_body


def list_stored_text(model):
    return [
        value for value in model.objects.values_list().get() if value and isinstance(value, str)
    ]


def test_past_ppr_keeps_no_text_but_its_source_and_status(pilot):
    PprFactory(
        pilot=pilot,
        status="confirmed",
        eta="2027-01-01T10:00Z",
        notes="With my son",
        operator_message="Welcome, Amy",
    )
    delete_account(pilot)
    assert list_stored_text(Ppr) == ["app", "confirmed"]


def test_book_out_keeps_no_text_but_its_source(pilot, pilot_client, airfield):
    pilot_client.post("/api/v1/book-outs", build_book_out_body(airfield, notes="Over my house"))
    delete_account(pilot)
    assert list_stored_text(BookOut) == ["app"]


def test_upcoming_ppr_is_cancelled(pilot, ppr):
    delete_account(pilot)
    assert Ppr.objects.get().status == "cancelled"


def test_upcoming_book_out_is_cancelled(pilot, pilot_client, airfield):
    pilot_client.post("/api/v1/book-outs", build_book_out_body(airfield))
    delete_account(pilot)
    assert BookOut.objects.get().is_cancelled


def test_operators_alerts_and_unsent_emails_are_deleted(pilot, pilot_client, airfield):
    pilot_client.post("/api/v1/ppr", build_ppr_body(airfield))
    delete_account(pilot)
    assert (Alert.objects.count(), OutboxEmail.objects.count()) == (0, 0)


def test_another_pilots_ppr_is_unchanged(pilot):
    PprFactory()
    delete_account(pilot)
    assert Ppr.objects.values_list("pilot_name", "status").get() == ("Amy Johnson", "pending")
