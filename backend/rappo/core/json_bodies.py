"""Parsing and encoding of JSON bodies. Every unparsable one gets a 400."""

from typing import Any

import orjson
from flask import Request, Response
from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON is nested too deeply") from None

    def response(self, value: Any) -> Response:
        return Response(orjson.dumps(value), mimetype=self.mimetype)


class ArgumentsParser(FlaskParser):
    """Parses with Flask, because webargs lets the error of an overlong number escape."""

    def load_json(self, req: Request, schema: Schema) -> Any:
        return req.get_json() if req.is_json and req.get_data() else missing
