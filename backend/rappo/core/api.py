"""The Flask subclass, blueprint and OpenAPI set-up that all routes share."""

from typing import Any

import flask_smorest
from flask import Flask
from flask.typing import ResponseReturnValue
from marshmallow import Schema, fields

from rappo.core.database import commit_transaction
from rappo.core.json_parsing import ArgumentsParser, JsonProvider
from rappo.core.route_access import AccessLevel, get_access_level

ENTITY_HEADER = "X-Entity-Id"

Payload = dict[str, Any]


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class TransactionalFlask(Flask):
    """Commits one transaction per request. An exception in the view leaves it uncommitted."""

    json_provider_class = JsonProvider

    def dispatch_request(self) -> ResponseReturnValue:
        response = super().dispatch_request()
        commit_transaction()
        return response


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class Blueprint(flask_smorest.Blueprint):
    """Documents each view's name as its operation id, and its access level as its security."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def add_url_rule(self, rule: str, endpoint: str | None, view: Any, **options: Any) -> None:
        security_by_level: dict[AccessLevel, list[dict[str, list[str]]]] = {
            AccessLevel.ANONYMOUS: [],
            AccessLevel.USER: [{"session": []}],
            AccessLevel.MEMBER: [{"session": [], "entity": []}],
        }
        add_documentation = self.doc(
            operationId=view.__name__, security=security_by_level[get_access_level(view)]
        )
        super().add_url_rule(rule, endpoint, add_documentation(view), **options)


def init_api(app: Flask, blueprints: list[Blueprint]) -> None:
    api = Api(app, spec_kwargs={"title": "Rappo", "version": "1", "openapi_version": "3.1.0"})
    api.spec.components.security_scheme("session", {"type": "http", "scheme": "bearer"})
    api.spec.components.security_scheme(
        "entity", {"type": "apiKey", "in": "header", "name": ENTITY_HEADER}
    )
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
