"""A till per location, with its opening balance and its purchases, takings and bank deposits."""

import calendar
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from uuid import UUID

from rappo.accounting.month_locks import close_month
from rappo.accounting.suggested_categories import add_suggested_categories
from rappo.cash.books import create_cash_book, set_opening_balance, update_cash_book
from rappo.cash.entries import create_cash_entry
from rappo.cash.models import CashBook, CashEntry, Direction
from rappo.cash.queries import fetch_cash_books
from rappo.cash.reviews import comment_on_cash_entry, review_cash_entry
from rappo.core.dates import ONE_DAY, list_dates
from rappo.core.money import ZERO_AMOUNT
from rappo.documents.models import DocumentPurpose
from rappo.documents.uploads import create_document
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf
from rappo_dev.demo.revenue import enter_revenue_day
from rappo_dev.demo.scans import build_receipt_photo

OPENING_BALANCE = Decimal("1500.00")
LAST_REVIEW_DAY = TODAY - timedelta(days=3)


@dataclass(frozen=True)
class Purchase:
    days_ago: int
    shop: str
    category_key: str
    item: str
    amount: str
    vat_rate: str
    has_receipt: bool = True

    @property
    def day(self) -> date:
        return TODAY - timedelta(days=self.days_ago)


PURCHASES_BY_LOCATION = {
    "Lakeside": [
        Purchase(38, "Papeterie Huber", "office", "Bonrollen", "34.80", "8.1"),
        Purchase(24, "Hofladen Egli", "goods", "Eier", "46.20", "2.6"),
        Purchase(13, "Blumen Seefeld", "other", "Tischschmuck", "65.00", "2.6"),
        Purchase(5, "Bäckerei Steiner", "goods", "Zopf", "28.50", "2.6"),
        Purchase(1, "Drogerie am See", "cleaning", "Entkalker", "42.90", "8.1"),
        Purchase(1, "Briefmarken", "postage", "A-Post", "24.00", "0", has_receipt=False),
        Purchase(0, "Frischmarkt", "goods", "Gemüse", "83.73", "2.6"),
    ],
    "Old Town": [
        Purchase(31, "Haushalt Kunz", "material", "Kerzen", "39.60", "8.1"),
        Purchase(11, "Taxi Limmat", "staff", "Fahrt", "32.00", "8.1", has_receipt=False),
        Purchase(0, "Frischmarkt", "goods", "Zitronen", "18.45", "2.6"),
    ],
    "Werkhof Thun": [
        Purchase(17, "Eisenwaren Gerber", "material", "Schrauben", "87.20", "8.1"),
        Purchase(0, "Tankstelle Allmend", "fuel", "Diesel", "96.35", "8.1"),
    ],
}


def load_cash(demo: Demo) -> None:
    for company in (demo.restaurant, demo.builder):
        with travel_to(FIRST_DAY):
            add_suggested_categories(company.admin)
            books = _open_cash_books(company)
        for book in books:
            _fill_cash_book(company, book)


def load_month_close(demo: Demo) -> None:
    """Close the builder's last month, and leave the restaurant's open."""
    month_start = TODAY.replace(day=1)
    with travel_to(max(month_start, LAST_REVIEW_DAY), "16:00"):
        close_month(demo.builder.trustee, (month_start - ONE_DAY).replace(day=1))


def _fill_cash_book(company: DemoCompany, book: CashBook) -> None:
    """Go day by day, because entries are numbered in the order of their creation."""
    unbanked_amount = ZERO_AMOUNT
    for day in list_dates(FIRST_DAY, TODAY):
        for purchase in PURCHASES_BY_LOCATION[book.name]:
            if purchase.day == day:
                _review_entry(company, _enter_purchase(company, book, purchase))
        if day.weekday() == calendar.THURSDAY and unbanked_amount:
            note_count, unbanked_amount = divmod(unbanked_amount, 100)
            _review_entry(company, _enter_deposit(company, book, day, note_count * 100))
        unbanked_amount += enter_revenue_day(company.admin, company.locations[book.name], day)


def _open_cash_books(company: DemoCompany) -> list[CashBook]:
    [first_book] = fetch_cash_books(company.admin)
    first_location, *other_locations = company.locations.values()
    update_cash_book(
        company.admin, first_book.id, version=first_book.version, name=first_location.name
    )
    books = [first_book] + [
        create_cash_book(company.admin, name=location.name, location_id=location.id)
        for location in other_locations
    ]
    for book in books:
        set_opening_balance(company.admin, book.id, date=FIRST_DAY, amount=OPENING_BALANCE)
    return books


def _enter_purchase(company: DemoCompany, book: CashBook, purchase: Purchase) -> CashEntry:
    with travel_to(purchase.day, "10:15"):
        return create_cash_entry(
            company.admin,
            cash_book_id=book.id,
            date=purchase.day,
            direction=Direction.OUT,
            amount=Decimal(purchase.amount),
            vat_rate=Decimal(purchase.vat_rate),
            description=purchase.shop,
            category=purchase.category_key,
            document_id=_upload_photo(company, purchase) if purchase.has_receipt else None,
        )


def _enter_deposit(company: DemoCompany, book: CashBook, day: date, amount: Decimal) -> CashEntry:
    slip = build_pdf("Einzahlungsbeleg", [f"Datum\t{day:%d.%m.%Y}", f"# Total\tCHF {amount:.2f}"])
    with travel_to(day, "11:00"):
        return create_cash_entry(
            company.admin,
            cash_book_id=book.id,
            date=day,
            direction=Direction.OUT,
            amount=amount,
            description="Bankeinzahlung",
            category="transfer",
            document_id=_upload_receipt(company, f"Einzahlung {day}.pdf", slip),
        )


def _upload_photo(company: DemoCompany, purchase: Purchase) -> UUID:
    photo = build_receipt_photo(
        purchase.shop, purchase.day, [(purchase.item, purchase.amount)], Decimal(purchase.vat_rate)
    )
    return _upload_receipt(company, f"{purchase.shop} {purchase.day}.jpg", photo)


def _upload_receipt(company: DemoCompany, name: str, data: bytes) -> UUID:
    return create_document(
        company.admin, name=name, stream=BytesIO(data), purpose=DocumentPurpose.RECEIPT
    ).id


def _review_entry(company: DemoCompany, entry: CashEntry) -> None:
    if entry.date >= LAST_REVIEW_DAY:
        return
    with travel_to(LAST_REVIEW_DAY, "15:30"):
        if entry.document_id:
            review_cash_entry(company.trustee, entry.id, is_reviewed=True, version=entry.version)
        else:
            comment_on_cash_entry(company.trustee, entry.id, body="Gibt es dazu noch einen Beleg?")
