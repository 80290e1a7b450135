from datetime import timedelta

import pytest

from tests.support.accounts import PASSWORD, build_signup, create_client, generate_email, sign_up
from tests.support.api import ApiClient, get_body, get_error, get_field_errors


@pytest.fixture
def user_client(app):
    return sign_up(app)


def post_login(app, email, password=PASSWORD):
    return ApiClient(app).post("/auth/login", email=email, password=password)


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"password": "too short"}, {"password": "too_short"}),
        ({"email": "anna@"}, {"email": "invalid_email"}),
        ({"first_name": "  "}, {"first_name": "required"}),
    ],
)
def test_sign_up_rejects_invalid_field(anonymous_client, overrides, expected_errors):
    response = anonymous_client.post("/auth/signup", **build_signup(**overrides))

    assert get_field_errors(response) == expected_errors


def test_sign_up_rejects_taken_email(anonymous_client, user_client):
    response = anonymous_client.post(
        "/auth/signup", **build_signup(email=user_client.email.upper())
    )

    assert get_error(response) == (409, "email_taken")


def test_login_ignores_case_and_spaces_in_email(app, user_client):
    response = post_login(app, f" {user_client.email.upper()} ")

    assert get_body(response)["user"]["id"] == user_client.user_id


def test_login_rejects_wrong_password(app, user_client):
    assert get_error(post_login(app, user_client.email, "wrong")) == (401, "invalid_credentials")


def test_login_rejects_unknown_email(app):
    assert get_error(post_login(app, generate_email())) == (401, "invalid_credentials")


def test_login_is_limited_per_account(app, user_client):
    for _ in range(10):
        post_login(app, user_client.email, "wrong")

    assert get_error(post_login(app, user_client.email)) == (429, "rate_limited")


def test_failed_logins_of_a_crew_do_not_block_their_address(anonymous_client, user_client):
    for _ in range(30):
        anonymous_client.post("/auth/login", email=generate_email(), password="wrong")

    response = anonymous_client.post("/auth/login", email=user_client.email, password=PASSWORD)

    assert response.status_code == 200


def test_logout_ends_session(user_client):
    user_client.post("/auth/logout")

    assert get_error(user_client.get("/me")) == (401, "unauthorized")


def test_unused_session_expires(user_client, clock):
    clock.shift(timedelta(days=61))

    assert get_error(user_client.get("/me")) == (401, "unauthorized")


def test_request_extends_session(user_client, clock):
    clock.shift(timedelta(days=40))
    user_client.get("/me")
    clock.shift(timedelta(days=40))

    assert user_client.get("/me").status_code == 200


def test_change_password_requires_current_password(user_client):
    response = user_client.post("/auth/password", current_password="x", password="new password")

    assert get_field_errors(response) == {"current_password": "incorrect_password"}


def test_change_password_sets_password(app, user_client):
    user_client.post("/auth/password", current_password=PASSWORD, password="new password")

    assert post_login(app, user_client.email, "new password").status_code == 200


def test_change_password_ends_only_other_sessions(app, user_client):
    other_client = create_client(app, post_login(app, user_client.email))

    user_client.post("/auth/password", current_password=PASSWORD, password="new password")

    assert user_client.get("/me").status_code == 200
    assert other_client.get("/me").status_code == 401


def test_update_user_stores_language(user_client):
    user_client.patch("/me", language="it")

    assert get_body(user_client.get("/me"))["language"] == "it"
