from tests.support.api import get_body


def create_category(client, name="Goods", **values):
    return get_body(client.post("/categories", name=name, **values))


def close_month(client, month):
    return get_body(client.post(f"/cash/months/{month}/close"))
