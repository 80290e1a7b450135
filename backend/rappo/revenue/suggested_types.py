"""Each industry's suggested revenue and payment types, with accounts of the Swiss SME chart."""

from rappo.accounting.list_items import add_suggested_items
from rappo.accounting.vat import get_vat_rates
from rappo.core.dates import get_today
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor
from rappo.entities.models import Industry
from rappo.revenue.models import PaymentType, RevenueType

# Account numbers by translation key.
REVENUE_ACCOUNT_NUMBERS = {
    Industry.HOSPITALITY: {
        "kitchen": "3000",
        "drinks": "3200",
        "take_away": "3000",
        "vouchers_sold": "2030",
        "tips": "2210",
    },
    Industry.CONSTRUCTION: {"construction_work": "3000", "goods": "3200"},
    Industry.SERVICES: {
        "services": "3400",
        "goods": "3200",
        "vouchers_sold": "2030",
        "tips": "2210",
    },
    Industry.OTHER: {"goods": "3200", "services": "3400", "vouchers_sold": "2030"},
}
NON_SALES_KEYS = ("vouchers_sold", "tips")
PAYMENT_ACCOUNT_NUMBERS = {
    "cash": "1000",
    "card": "1090",
    "twint": "1090",
    "voucher": "2030",
    "till_difference": "6700",
}


def add_suggested_revenue_types(actor: Actor) -> list[RevenueType]:
    standard_rate, reduced_rate, _, zero_rate = get_vat_rates(get_today())
    vat_rates = {"take_away": reduced_rate} | dict.fromkeys(NON_SALES_KEYS, zero_rate)
    names = translate_section("rappo.revenue", "revenue_types", actor.user.language)
    suggestions = [
        {
            "name": names[key],
            "account_number": account_number,
            "vat_rate": vat_rates.get(key, standard_rate),
            "is_sales": key not in NON_SALES_KEYS,
        }
        for key, account_number in REVENUE_ACCOUNT_NUMBERS[actor.entity.industry].items()
    ]
    return add_suggested_items(actor, RevenueType, suggestions)


def add_suggested_payment_types(actor: Actor) -> list[PaymentType]:
    names = translate_section("rappo.revenue", "payment_types", actor.user.language)
    suggestions = [
        {"name": names[key], "account_number": account_number, "is_cash": key == "cash"}
        for key, account_number in PAYMENT_ACCOUNT_NUMBERS.items()
    ]
    return add_suggested_items(actor, PaymentType, suggestions)
