from uuid import uuid4

from tests.support.api import ApiClient, get_body

PASSWORD = "correct horse battery"


def generate_email():
    return f"{uuid4().hex}@example.com"


def create_client(app, credentials_response):
    credentials = get_body(credentials_response)
    return ApiClient(app, credentials["token"], credentials["user"])


def build_signup(**overrides):
    return {
        "email": generate_email(),
        "password": PASSWORD,
        "first_name": "Anna",
        "last_name": "Keller",
        **overrides,
    }


def sign_up(app, **overrides):
    return create_client(app, ApiClient(app).post("/auth/signup", **build_signup(**overrides)))


def post_account_deletion(client, password=PASSWORD):
    return client.post("/me/deletion", password=password)
