"""Each industry's suggested categories, with account numbers of the Swiss SME chart."""

from rappo.accounting.list_items import add_suggested_items
from rappo.accounting.models import Category, CategoryKey
from rappo.accounting.queries import fetch_list_items
from rappo.accounting.vat import get_vat_rates
from rappo.core.dates import get_today
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor
from rappo.entities.models import Industry

PURCHASE_ACCOUNT_NUMBERS = {
    Industry.HOSPITALITY: {CategoryKey.GOODS: "4200", CategoryKey.MATERIAL: "4000"},
    Industry.CONSTRUCTION: {CategoryKey.MATERIAL: "4000"},
    Industry.SERVICES: {CategoryKey.MATERIAL: "4000"},
    Industry.OTHER: {CategoryKey.MATERIAL: "4000", CategoryKey.GOODS: "4200"},
}
EXPENSE_ACCOUNT_NUMBERS = {
    CategoryKey.STAFF: "5820",
    CategoryKey.CLEANING: "6040",
    CategoryKey.FUEL: "6210",
    CategoryKey.OFFICE: "6500",
    CategoryKey.POSTAGE: "6513",
    CategoryKey.OTHER: "6700",
}
SALES_ACCOUNT_NUMBERS = {
    Industry.HOSPITALITY: "3000",
    Industry.CONSTRUCTION: "3000",
    Industry.SERVICES: "3400",
    Industry.OTHER: "3200",
}
TRANSFER_ACCOUNT_NUMBER = "1090"


def add_suggested_categories(actor: Actor) -> list[Category]:
    industry = actor.entity.industry
    account_numbers = {
        **PURCHASE_ACCOUNT_NUMBERS[industry],
        **EXPENSE_ACCOUNT_NUMBERS,
        CategoryKey.SALES: SALES_ACCOUNT_NUMBERS[industry],
        CategoryKey.TRANSFER: TRANSFER_ACCOUNT_NUMBER,
    }
    standard_rate, reduced_rate, _, zero_rate = get_vat_rates(get_today())
    vat_rates = {CategoryKey.POSTAGE: zero_rate, CategoryKey.TRANSFER: zero_rate}
    if industry is Industry.HOSPITALITY:
        vat_rates[CategoryKey.GOODS] = reduced_rate
    names = translate_section("rappo.accounting", "categories", actor.user.language)
    existing_keys = {category.key for category in fetch_list_items(actor, Category)}
    suggestions = [
        {
            "key": key,
            "name": names[key],
            "account_number": account_number,
            "vat_rate": vat_rates.get(key, standard_rate),
        }
        for key, account_number in account_numbers.items()
        if key not in existing_keys
    ]
    return add_suggested_items(actor, Category, suggestions)
