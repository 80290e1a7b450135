"""The Flask subclass, blueprint and OpenAPI set-up that all routes share."""

from collections.abc import Callable
from contextvars import copy_context
from functools import partial, wraps
from typing import Any, cast

import flask_smorest
from flask import Flask
from flask.typing import ResponseReturnValue
from marshmallow import fields

from rappo.core.database import commit_without_callbacks, run_commit_callbacks, session
from rappo.core.json_bodies import ArgumentsParser, JsonProvider
from rappo.core.route_access import AccessLevel, get_access_level
from rappo.core.schemas import Schema

ENTITY_HEADER = "X-Entity-Id"

Payload = dict[str, Any]
View = Callable[..., Any]


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    details = fields.Dict(required=True)


class TransactionalFlask(Flask):
    """Commits one transaction per request. An exception in the view leaves it uncommitted."""

    json_provider_class = JsonProvider

    def dispatch_request(self) -> ResponseReturnValue:
        response = self.make_response(super().dispatch_request())
        if callbacks := commit_without_callbacks():
            # The client does not wait for Redis. The context holds the request id for the logs.
            response.call_on_close(partial(copy_context().run, self._run_callbacks, callbacks))
        return response

    def _run_callbacks(self, callbacks: list[Callable[[], object]]) -> None:
        with self.app_context():
            run_commit_callbacks(callbacks)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


class Blueprint(flask_smorest.Blueprint):
    """Documents each view's name as its operation id, and its access level as its security."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def response(self, *args: Any, **options: Any) -> Callable[[View], View]:
        """Flush before serializing, so that a response holds defaults and the new `version`."""
        serialize_result = super().response(*args, **options)

        def decorate_view(view: View) -> View:
            @wraps(view)
            def run_and_flush(*view_args: Any, **view_kwargs: Any) -> Any:
                result = view(*view_args, **view_kwargs)
                session.flush()
                return result

            return cast(View, serialize_result(run_and_flush))

        return decorate_view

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
