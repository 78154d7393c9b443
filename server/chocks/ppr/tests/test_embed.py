import re

import pytest

from chocks.airfields.tests.factories import AirfieldFactory
from chocks.ppr.models import BookOut, Ppr
from tests.factories import UserFactory

VISITOR = {
    "registration": "gabcd",
    "persons_on_board": "2",
    "pilot_name": "Amy Johnson",
    "phone": "07700 900123",
    "email": "Amy@Example.com",
}
VISIT = {**VISITOR, "arrival_date": "2027-01-09", "arrival_time": "10:35", "origin": "Sandown"}


@pytest.fixture
def post_step(client, airfield):
    def post_form(step, path="ppr", **values):
        return client.post(f"/embed/{airfield.id}/{path}", {**VISIT, "step": step, **values})

    return post_form


@pytest.fixture
def complete_form(post_step, mailoutbox):
    def post_both_steps(**values):
        post_step("send_code", **values)
        code = re.search(r"\d{6}", mailoutbox[-1].body)[0]
        return post_step("submit", code=code, nonce="nonce", **values)

    return post_both_steps


def test_correct_code_creates_the_request(complete_form):
    complete_form()
    stored = Ppr.objects.values_list("source", "email", "registration", "status").get()
    assert stored == ("website", "amy@example.com", "G-ABCD", "pending")


def test_correct_code_books_out(complete_form):
    complete_form(
        path="book-out",
        departure_date="2027-01-08",
        departure_time="12:30",
        destination="Local",
        endurance_minutes="210",
    )
    assert BookOut.objects.values_list("destination", "endurance_minutes").get() == ("Local", 210)


def test_wrong_code_creates_nothing(post_step):
    post_step("send_code")
    response = post_step("submit", code="wrong")
    assert "That code is wrong" in response.text
    assert not Ppr.objects.exists()


def test_code_does_not_verify_another_address(post_step, mailoutbox):
    post_step("send_code")
    post_step("submit", code=mailoutbox[0].subject[:6], email="stranger@example.com")
    assert not Ppr.objects.exists()


def test_reloading_the_result_makes_no_second_request(complete_form, post_step):
    complete_form()
    response = post_step("submit", nonce="nonce")
    assert "Request sent" in response.text
    assert Ppr.objects.count() == 1


def test_editing_after_a_lost_response_shows_the_stored_request(complete_form, post_step):
    complete_form()
    assert "Request sent" in post_step("edit", nonce="nonce").text


def test_id_of_a_request_does_not_reveal_it(complete_form, post_step):
    complete_form(notes="Private note")
    assert "Private note" not in post_step("submit", nonce=Ppr.objects.get().id).text


def test_code_email_carries_no_text_from_the_visitor(post_step, mailoutbox):
    post_step("send_code", pilot_name="Buy now", notes="Buy now")
    assert "Buy now" not in mailoutbox[0].message().as_string()


def test_one_client_can_request_ten_codes_an_hour(post_step, mailoutbox):
    for index in range(12):
        post_step("send_code", email=f"stranger{index}@example.com")
    assert len(mailoutbox) == 10


def test_one_address_receives_five_codes_an_hour(post_step, mailoutbox):
    for _ in range(7):
        post_step("send_code")
    assert len(mailoutbox) == 5


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"arrival_date": "2027-01-08"}, "That time has already passed"),
        ({"arrival_date": "0001-01-01", "arrival_time": "00:00"}, "That time has already passed"),
        ({"arrival_date": "9999-12-31", "arrival_time": "23:59"}, "Pick a date within 90 days"),
        ({"arrival_date": "2027-03-28", "arrival_time": "01:30"}, "The clocks go forward then"),
        ({"departure_time": "09:00"}, "Leave after you arrive"),
        ({"departure_date": "2027-01-10"}, "Enter the time you’ll leave"),
        ({"phone": "call me"}, "That doesn’t look right"),
        ({"notes": "x" * 501}, "That’s too long"),
        ({"origin": " "}, "Fill this in"),
    ],
)
def test_invalid_details_send_no_code(post_step, mailoutbox, values, expected_message):
    assert expected_message in post_step("send_code", **values).text
    assert mailoutbox == []


def test_error_summary_links_to_the_invalid_field(post_step):
    page = post_step("send_code", phone="call me").text
    assert re.findall(r'href="#(\w+)"', page) == ["id_phone"]


def test_times_are_in_uk_time(complete_form):
    complete_form(arrival_date="2027-03-27", departure_date="2027-03-28", departure_time="10:35")
    ppr = Ppr.objects.get()
    assert (f"{ppr.eta:%d %H:%M %Z}", f"{ppr.etd:%d %H:%M %Z}") == ("27 10:35 UTC", "28 09:35 UTC")


def test_markup_stays_text_on_every_step(post_step, complete_form):
    values = dict.fromkeys(["pilot_name", "origin", "notes"], '"></textarea><script>')
    pages = [post_step("edit", **values), post_step("send_code", **values), complete_form(**values)]
    assert [page.text.count("&lt;script&gt;") for page in pages] == [3, 3, 3]


def test_no_step_sets_a_cookie(client, airfield, complete_form):
    client.get(f"/embed/{airfield.id}/ppr")
    complete_form()
    assert not client.cookies


def test_only_embedded_pages_may_be_framed(client, airfield):
    urls = [f"/embed/{airfield.id}/ppr", f"/embed/{airfield.id}/book-out", "/api/v1/airfields"]
    assert [client.get(url).get("X-Frame-Options") for url in urls] == [None, None, "DENY"]


def test_private_airfield_has_no_form(client, operator):
    airfield = AirfieldFactory(name="Secret Strip", operators=[operator], is_private=True)
    response = client.get(f"/embed/{airfield.id}/ppr")
    assert (response.status_code, "Secret Strip" in response.text) == (404, False)


def test_airfield_without_operator_has_no_form(client, db):
    assert client.get(f"/embed/{AirfieldFactory().id}/ppr").status_code == 404


def test_request_joins_the_existing_account_of_its_address(complete_form):
    pilot = UserFactory(email="amy@example.com")
    complete_form()
    assert pilot.pprs.count() == 1


def test_request_joins_a_later_account_of_its_address(complete_form):
    complete_form()
    assert UserFactory(email="amy@example.com").pprs.count() == 1
