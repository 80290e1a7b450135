import json
from functools import cache


@cache
def get_openapi_document(app):
    result = app.test_cli_runner().invoke(args=["openapi", "print", "--format=json"])
    return json.loads(result.output)
