from decimal import Decimal

import pytest

from rappo.exports.accounting.postings import build_cash_posting
from tests.support import cash
from tests.support.accounting import close_month, create_category
from tests.support.api import get_body, get_items
from tests.support.creditors import create_approved_invoice, create_invoice, post_transition
from tests.support.database import execute_sql
from tests.support.journal import export_postings, sum_account
from tests.support.revenue import build_lines, create_line_types, create_revenue_day

SPLIT_VAT_LINES = [{"rate": "2.6", "amount": "51.30"}, {"rate": "8.1", "amount": "32.43"}]


@pytest.fixture
def admin(company):
    cash.set_opening_balance(company.admin, "500.00")
    return company.admin


@pytest.fixture
def goods_id(admin):
    return create_category(admin, account_number="4200")["id"]


def pay_invoice(admin, invoice, **values):
    get_body(post_transition(admin, invoice, "pay", payment_date="2027-03-05", **values))


def test_account_1000_equals_the_cash_books(company, admin, goods_id):
    create_line_types(admin)
    create_revenue_day(company, "2027-02-10", "425.02")
    create_revenue_day(company, amount="80.00", location_id=company.create_location("Kiosk"))
    bar_till = cash.create_cash_book(admin)
    transfer = create_category(admin, "To the bar", account_number="1000")
    cash.create_cash_entry(
        admin, "-50.00", category_id=transfer["id"], cash_book_id=cash.get_cash_book(admin)["id"]
    )
    cash.create_cash_entry(admin, "50.00", category_id=transfer["id"], cash_book_id=bar_till["id"])
    cash.create_cash_entry(admin, "-12.33", category_id=goods_id, cash_book_id=bar_till["id"])
    voided_entry = cash.create_cash_entry(admin, "-9.00", cash_book_id=bar_till["id"])
    get_body(cash.send_void(admin, voided_entry))
    for amount in ("21.62", "-12.50"):
        invoice = create_approved_invoice(admin, amount=amount)
        pay_invoice(admin, invoice, cash_book_id=bar_till["id"])
    cash.create_cash_count(admin, "872.60")

    postings = export_postings(company.trustee, period="quarter")

    balances = [Decimal(book["balance"]) for book in get_items(admin.get("/cash/books"))]
    assert sum_account(postings, "1000") == sum(balances) == Decimal("901.15")


def test_opening_balance_is_posted_in_its_month_only(admin):
    assert export_postings(admin, "2027-01") == [("1000", "9100", "500.00", "")]
    assert export_postings(admin, "2027-02") == []


def test_receipt_is_split_by_rate_and_its_rounding_is_posted_apart(admin, goods_id):
    cash.create_cash_entry(admin, "-83.73", category_id=goods_id, vat_lines=SPLIT_VAT_LINES)

    assert export_postings(admin) == [
        ("4200", "1000", "51.30", "M26"),
        ("4200", "1000", "32.43", "M81"),
        ("6700", "1000", "0.02", ""),
    ]


@pytest.mark.parametrize(
    ("account", "signed_amount", "expected_posting"),
    [
        ("6500", -10, ("6500", "1000", 10, "I81")),
        ("6500", 10, ("6500", "1000", -10, "I81")),
        ("3000", 10, ("1000", "3000", 10, "V81")),
        ("3000", -10, ("1000", "3000", -10, "V81")),
        ("1510", -10, ("1510", "1000", 10, "I81")),
        ("1510", 10, ("1000", "1510", 10, "V81")),
    ],
)
def test_vat_code_follows_the_account_and_direction(account, signed_amount, expected_posting):
    posting = build_cash_posting("1000", account, Decimal("8.1"), Decimal(signed_amount))

    accounts = (posting.debit_account, posting.credit_account)
    assert (*accounts, posting.amount, posting.vat.code) == expected_posting


def test_entry_without_a_category_goes_to_the_suspense_account(admin):
    cash.create_cash_entry(admin, "-20.00")

    assert export_postings(admin) == [("1099", "1000", "20.00", "")]


def test_only_a_count_with_a_difference_is_posted(admin):
    cash.create_cash_count(admin, "500.00")
    cash.create_cash_count(admin, "497.60")

    assert export_postings(admin) == [("6700", "1000", "2.40", "")]


def test_cash_book_posts_to_its_own_account(admin):
    bar_till = cash.create_cash_book(admin, account_number="1001")
    cash.create_cash_entry(admin, "20.00", cash_book_id=bar_till["id"])

    assert export_postings(admin) == [("1001", "1099", "20.00", "")]


def test_cash_takings_appear_once(company, admin):
    create_line_types(admin)
    revenue = {"Kitchen": "1200", "Vouchers": "100", "Tips": "30"}
    payments = {"Card": "910", "Cash": "425", "Difference": "-5"}
    create_revenue_day(company, lines=build_lines(revenue, payments))

    assert export_postings(admin) == [
        ("1100", "3000", "1200.00", "V81"),
        ("1100", "2030", "100.00", ""),
        ("1100", "2210", "30.00", ""),
        ("1090", "1100", "910.00", ""),
        ("1100", "6700", "5.00", ""),
        ("1000", "1100", "425.00", ""),
    ]


def test_takings_that_no_cash_book_holds_go_to_the_transfer_account(company, admin):
    create_line_types(admin)
    create_revenue_day(company, "2026-12-31")

    assert export_postings(admin, "2026-12") == [
        ("1100", "3000", "100.00", "V81"),
        ("1090", "1100", "100.00", ""),
    ]


def test_imported_revenue_day_is_not_posted(company, admin):
    create_line_types(admin)
    day = create_revenue_day(company, "2026-12-31")
    statement = "UPDATE revenue_day SET is_imported = true WHERE id = :id"
    execute_sql(company.app, statement, id=day["id"])

    assert export_postings(admin, "2026-12") == []


def test_invoice_and_its_bank_payment_are_posted_in_their_months(admin, goods_id):
    pay_invoice(admin, create_approved_invoice(admin, category_id=goods_id, vat_amount="16.20"))

    assert export_postings(admin, "2027-02") == [("4200", "2000", "216.20", "M81")]
    assert export_postings(admin, "2027-03") == [("2000", "1020", "216.20", "")]


def test_cash_payment_of_an_invoice_is_posted_once_without_vat(admin):
    invoice = create_approved_invoice(admin, vat_amount="16.20")
    pay_invoice(admin, invoice, cash_book_id=cash.get_cash_book(admin)["id"])

    assert export_postings(admin) == [("2000", "1000", "216.20", "")]


def test_credit_note_is_a_negative_purchase(admin, goods_id):
    create_invoice(admin, category_id=goods_id, amount="-12.50", vat_amount="-0.94")

    assert export_postings(admin, "2027-02") == [("4200", "2000", "-12.50", "M81")]


def test_voided_invoice_is_not_posted(admin):
    get_body(post_transition(admin, create_invoice(admin), "void", comment="Not ours"))

    assert export_postings(admin, "2027-02") == []


def test_late_invoice_is_posted_in_the_first_open_month(admin, goods_id):
    close_month(admin, "2027-02")
    create_invoice(admin, category_id=goods_id)

    assert export_postings(admin, "2027-02") == []
    assert export_postings(admin, "2027-03") == [("4200", "2000", "216.20", "")]
