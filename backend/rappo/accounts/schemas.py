from marshmallow import fields

from rappo.core.fields import Choice, Email, Text, build_validation_error
from rappo.core.schemas import Schema
from rappo.core.translations import Language

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 200


def validate_new_password(password: str) -> None:
    if len(password) < MIN_PASSWORD_LENGTH:
        message = f"length is {len(password)}, expected >= {MIN_PASSWORD_LENGTH}"
        raise build_validation_error("too_short", message, min=MIN_PASSWORD_LENGTH)
    if len(password) > MAX_PASSWORD_LENGTH:
        message = f"length is {len(password)}, expected <= {MAX_PASSWORD_LENGTH}"
        raise build_validation_error("too_long", message, max=MAX_PASSWORD_LENGTH)


class EmailInputSchema(Schema):
    email = Email(required=True)


class TokenInputSchema(Schema):
    token = Text(required=True)


class LoginSchema(EmailInputSchema):
    password = fields.String(required=True)


class SignupSchema(EmailInputSchema):
    password = fields.String(required=True, validate=validate_new_password)
    first_name = Text(100, required=True)
    last_name = Text(100, required=True)
    language = Choice(Language, load_default=Language.DE)


class PasswordResetSchema(TokenInputSchema):
    password = fields.String(required=True, validate=validate_new_password)


class PasswordChangeSchema(Schema):
    current_password = fields.String(load_default="")
    password = fields.String(required=True, validate=validate_new_password)


class UserUpdateSchema(Schema):
    language = Choice(Language, required=True)


class UserReferenceSchema(Schema):
    """What other members may know about a user."""

    id = fields.UUID()
    name = fields.String()


class UserSchema(UserReferenceSchema):
    email = fields.String()
    first_name = fields.String()
    last_name = fields.String()
    language = Choice(Language)
    has_password = fields.Boolean()


class CredentialsSchema(Schema):
    token = fields.String()
    user = fields.Nested(UserSchema)
