from urllib.parse import quote, urlencode

from flask import Response, render_template, request

from rappo.accounts import rate_limits, schemas, services, sessions
from rappo.accounts.models import LinkPurpose, User
from rappo.accounts.sessions import Credentials
from rappo.core.api import Blueprint, Payload
from rappo.core.records import apply_changes
from rappo.core.route_access import allow_anonymous, allow_without_entity
from rappo.core.translations import Language, translate_section

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/signup")
@allow_anonymous
@rate_limits.limit_signups_per_address
@blueprint.arguments(schemas.SignupSchema)
@blueprint.response(201, schemas.CredentialsSchema)
def sign_up(payload: Payload) -> Credentials:
    return sessions.create_session(services.create_user(**payload))


@blueprint.post("/auth/login")
@allow_anonymous
@rate_limits.limit_logins_per_account
@rate_limits.limit_logins_per_address
@blueprint.arguments(schemas.LoginSchema)
@blueprint.response(200, schemas.CredentialsSchema)
def log_in(payload: Payload) -> Credentials:
    return services.log_in(**payload)


@blueprint.post("/auth/logout")
@allow_without_entity
@blueprint.response(204)
def log_out() -> None:
    sessions.delete_current_session()


@blueprint.post("/auth/magic-links")
@allow_anonymous
@rate_limits.limit_mails_per_account
@rate_limits.limit_mails_per_address
@blueprint.arguments(schemas.EmailInputSchema)
@blueprint.response(202)
def request_magic_link(payload: Payload) -> None:
    services.send_account_link(LinkPurpose.MAGIC, payload["email"])


@blueprint.post("/auth/magic")
@allow_anonymous
@blueprint.arguments(schemas.TokenInputSchema)
@blueprint.response(200, schemas.CredentialsSchema)
def log_in_with_magic_link(payload: Payload) -> Credentials:
    return services.log_in_with_magic_link(sessions.find_current_user(), **payload)


@blueprint.post("/auth/reset-links")
@allow_anonymous
@rate_limits.limit_mails_per_account
@rate_limits.limit_mails_per_address
@blueprint.arguments(schemas.EmailInputSchema)
@blueprint.response(202)
def request_reset_link(payload: Payload) -> None:
    services.send_account_link(LinkPurpose.RESET, payload["email"])


@blueprint.post("/auth/reset")
@allow_anonymous
@blueprint.arguments(schemas.PasswordResetSchema)
@blueprint.response(200, schemas.CredentialsSchema)
def reset_password(payload: Payload) -> Credentials:
    return services.reset_password(**payload)


@blueprint.post("/auth/password")
@allow_without_entity
@rate_limits.limit_password_changes
@blueprint.arguments(schemas.PasswordChangeSchema)
@blueprint.response(200, schemas.UserSchema)
def change_password(payload: Payload) -> User:
    services.change_password(sessions.get_current_session(), **payload)
    return sessions.get_current_user()


@blueprint.get("/me")
@allow_without_entity
@blueprint.response(200, schemas.UserSchema)
def get_user() -> User:
    return sessions.get_current_user()


@blueprint.patch("/me")
@allow_without_entity
@blueprint.arguments(schemas.UserUpdateSchema)
@blueprint.response(200, schemas.UserSchema)
def update_user(payload: Payload) -> User:
    user = sessions.get_current_user()
    apply_changes(user, payload)
    return user


@blueprint.get("/links/<purpose>")
@allow_anonymous
@blueprint.response(200, {"type": "string"}, content_type="text/html")
@blueprint.alt_response(
    410, schema={"type": "string"}, content_type="text/html", description="See /links/export"
)
def get_link_page(purpose: str) -> Response:
    """Show a button that opens the link in the app. The token stays unused."""
    language = Language(request.accept_languages.best_match(list(Language), default=Language.DE))
    app_url = f"rappo://links/{quote(purpose)}?{urlencode(request.args)}"
    texts = translate_section("rappo.accounts", "link_page", language)
    return Response(render_template("action_card.html", language=language, url=app_url, **texts))
