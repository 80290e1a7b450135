from tests.support.api import get_body, get_items


def get_cash_book(client):
    return get_items(client.get("/cash/books"))[0]


def create_cash_book(client, name="Bar till", **values):
    return get_body(client.post("/cash/books", name=name, **values))


def put_opening_balance(client, amount, date="2027-01-01"):
    path = f"/cash/books/{get_cash_book(client)['id']}/opening-balance"
    return client.put(path, date=date, amount=amount)


def set_opening_balance(client, amount, date="2027-01-01"):
    return get_body(put_opening_balance(client, amount, date))


def build_cash_entry(signed_amount="100.00", date="2027-03-01", **overrides):
    """Return a request body. A leading minus in `signed_amount` makes it an expense."""
    return {
        "date": date,
        "direction": "out" if signed_amount.startswith("-") else "in",
        "amount": signed_amount.removeprefix("-"),
        "description": "Frischmarkt",
        **overrides,
    }


def send_cash_entry(client, *arguments, **overrides):
    return client.post("/cash/entries", **build_cash_entry(*arguments, **overrides))


def create_cash_entry(client, *arguments, **overrides):
    return get_body(send_cash_entry(client, *arguments, **overrides))


def get_entry_path(entry):
    return f"/cash/entries/{entry['id']}"


def get_cash_entry(client, entry):
    return get_body(client.get(get_entry_path(entry)))


def put_cash_entry(client, entry, *arguments, **overrides):
    body = build_cash_entry(*arguments, version=entry["version"], **overrides)
    return client.put(get_entry_path(entry), **body)


def send_void(client, entry, **values):
    return client.post(f"{get_entry_path(entry)}/void", comment="Entered twice", **values)


def create_cash_count(client, counted_amount):
    path = f"/cash/books/{get_cash_book(client)['id']}/counts"
    return get_body(client.post(path, counted_amount=counted_amount))


def get_month_figures(client, month):
    return get_body(client.get(f"/cash/months/{month}"))["books"][0]
