import re
from datetime import timedelta

import pytest

from chocks.ppr.embed.views import get_movement_id
from chocks.ppr.models import BookOut, Ppr
from chocks.ppr.tests.factories import BookOutFactory, PprFactory

VISITOR = {"source": "website", "pilot": None, "email": "amy@example.com"}


@pytest.fixture
def send_twice(airfield, time_machine):
    """Return a function that stores two website records, and returns the earlier one."""

    def create_records(factory=PprFactory, interval_minutes=5, **earlier_values):
        earlier = factory(**{"airfield": airfield, **VISITOR, **earlier_values})
        time_machine.shift(timedelta(minutes=interval_minutes))
        factory(id=get_movement_id(airfield, "nonce"), airfield=airfield, **VISITOR)
        return earlier

    return create_records


@pytest.fixture
def post_result_page(client, airfield):
    def post_form(path="ppr", nonce="nonce", **values):
        return client.post(f"/embed/{airfield.id}/{path}", {"nonce": nonce, **values}).text

    return post_form


def list_offered_ids(page):
    return re.findall(r'name="earlier_id" value="(.+?)"', page)


def test_result_describes_the_earlier_request(send_twice, post_result_page):
    send_twice(eta="2027-01-09T10:35Z")
    assert "also has G-ABCD on Sat 9 Jan, 10:35 UK time" in post_result_page()


def test_only_the_earlier_request_is_cancelled(send_twice, post_result_page):
    earlier = send_twice()
    post_result_page(earlier_id=earlier.id)
    assert Ppr.objects.get(status="cancelled") == earlier


def test_only_the_earlier_book_out_is_cancelled(send_twice, post_result_page):
    earlier = send_twice(BookOutFactory)
    post_result_page("book-out", earlier_id=earlier.id)
    assert BookOut.objects.get(is_cancelled=True) == earlier


@pytest.mark.parametrize(
    "values", [{"email": "eve@example.com"}, {"source": "app"}, {"interval_minutes": 60}]
)
def test_unrelated_request_cannot_be_cancelled(send_twice, post_result_page, values):
    post_result_page(earlier_id=send_twice(**values).id)
    assert Ppr.objects.filter_active().count() == 2


def test_cancelling_requires_the_nonce_of_the_later_request(send_twice, post_result_page):
    post_result_page(nonce="other", earlier_id=send_twice().id)
    assert Ppr.objects.filter_active().count() == 2


def test_anonymised_requests_are_unrelated(send_twice, post_result_page):
    send_twice()
    Ppr.objects.update(email="")
    assert list_offered_ids(post_result_page()) == []
