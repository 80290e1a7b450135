from datetime import timedelta

import pytest

from tests.support.accounts import PASSWORD, generate_email, sign_up
from tests.support.api import get_body, get_error, run_concurrently


@pytest.fixture
def user_client(app):
    return sign_up(app)


@pytest.fixture
def magic_token(anonymous_client, user_client, mailbox):
    anonymous_client.post("/auth/magic-links", email=user_client.email)
    return mailbox.get_link_token(user_client.email)


@pytest.fixture
def reset_token(anonymous_client, user_client, mailbox):
    anonymous_client.post("/auth/reset-links", email=user_client.email)
    return mailbox.get_link_token(user_client.email)


def test_magic_link_signs_in(anonymous_client, user_client, magic_token):
    credentials = get_body(anonymous_client.post("/auth/magic", token=magic_token))

    assert credentials["user"]["id"] == user_client.user_id


def test_magic_link_is_redeemed_once(anonymous_client, magic_token):
    responses = run_concurrently(
        [lambda: anonymous_client.post("/auth/magic", token=magic_token)] * 3
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_magic_link_expires(anonymous_client, magic_token, clock):
    clock.shift(timedelta(minutes=16))

    response = anonymous_client.post("/auth/magic", token=magic_token)

    assert get_error(response) == (401, "link_invalid")


def test_token_of_other_purpose_is_rejected(anonymous_client, reset_token):
    response = anonymous_client.post("/auth/magic", token=reset_token)

    assert get_error(response) == (401, "link_invalid")


def test_link_request_for_unknown_email_is_accepted_without_mail(anonymous_client, mailbox):
    email = generate_email()

    assert anonymous_client.post("/auth/magic-links", email=email).status_code == 202
    assert mailbox.list_messages(email) == []


def test_link_requests_are_limited_per_account(anonymous_client):
    email = generate_email()
    for _ in range(5):
        anonymous_client.post("/auth/magic-links", email=email)

    response = anonymous_client.post("/auth/reset-links", email=email)

    assert get_error(response) == (429, "rate_limited")


def test_link_requests_are_limited_per_address(anonymous_client):
    responses = [
        anonymous_client.post("/auth/magic-links", email=generate_email()) for _ in range(301)
    ]

    assert [response.status_code for response in responses[-2:]] == [202, 429]


def test_link_page_opens_app(anonymous_client):
    response = anonymous_client.get("/links/magic", token='a"b')

    assert 'href="rappo://links/magic?token=a%22b"' in response.text


def test_link_page_does_not_redeem_token(anonymous_client, magic_token):
    anonymous_client.get("/links/magic", token=magic_token)

    assert anonymous_client.post("/auth/magic", token=magic_token).status_code == 200


def test_first_link_locks_out_whoever_registered_the_address(
    anonymous_client, user_client, magic_token
):
    anonymous_client.post("/auth/magic", token=magic_token)

    login = anonymous_client.post("/auth/login", email=user_client.email, password=PASSWORD)
    assert login.status_code == 401
    assert user_client.get("/me").status_code == 401


def test_link_redeemed_while_signed_in_keeps_password(user_client, magic_token):
    user_client.post("/auth/magic", token=magic_token)

    assert get_body(user_client.get("/me"))["has_password"]


def test_reset_sets_password(anonymous_client, user_client, reset_token):
    anonymous_client.post("/auth/reset", token=reset_token, password="new password")

    login = anonymous_client.post("/auth/login", email=user_client.email, password="new password")
    assert login.status_code == 200


def test_reset_ends_existing_sessions(anonymous_client, user_client, reset_token):
    anonymous_client.post("/auth/reset", token=reset_token, password="new password")

    assert user_client.get("/me").status_code == 401
