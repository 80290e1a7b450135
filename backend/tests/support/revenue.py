from tests.support.api import get_body


def create_line_types(client):
    """Create the types that `build_lines` refers to, and return them by name."""
    responses = [
        client.post("/revenue/types", name="Kitchen", account_number="3000"),
        client.post(
            "/revenue/types", name="Vouchers", account_number="2030", vat_rate="0", is_sales=False
        ),
        client.post(
            "/revenue/types", name="Tips", account_number="2210", vat_rate="0", is_sales=False
        ),
        client.post("/revenue/payment-types", name="Cash", account_number="1000", is_cash=True),
        client.post("/revenue/payment-types", name="Card", account_number="1090"),
        client.post("/revenue/payment-types", name="Difference", account_number="6700"),
    ]
    return {line_type["name"]: line_type for line_type in map(get_body, responses)}


def build_lines(revenue, payments):
    """`revenue` and `payments` hold amounts by type name."""
    return [
        {"kind": kind, "type_name": name, "amount": amount}
        for kind, amounts in (("revenue", revenue), ("payment", payments))
        for name, amount in amounts.items()
    ]


def build_cash_sales(amount="100.00"):
    return build_lines({"Kitchen": amount}, {"Cash": amount})


def build_revenue_day(company, date="2027-03-10", amount="100.00", **overrides):
    return {
        "location_id": company.location_id,
        "date": date,
        "lines": build_cash_sales(amount),
        **overrides,
    }


def post_revenue_day(company, *arguments, **overrides):
    return company.admin.post(
        "/revenue/days", **build_revenue_day(company, *arguments, **overrides)
    )


def create_revenue_day(company, *arguments, **overrides):
    return get_body(post_revenue_day(company, *arguments, **overrides))
