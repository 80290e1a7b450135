"""The journal's accounts. Those that no list names are from the Swiss SME chart."""

from uuid import UUID

from rappo.accounting.models import Category, ListItem
from rappo.accounting.queries import fetch_list_items
from rappo.accounting.suggested_categories import TRANSFER_ACCOUNT_NUMBER
from rappo.cash.models import CashBook
from rappo.entities.actor import Actor
from rappo.revenue.lines import fetch_line_types

BANK_ACCOUNT = "1020"
SUSPENSE_ACCOUNT = "1099"
RECEIVABLES_ACCOUNT = "1100"
PAYABLES_ACCOUNT = "2000"
CASH_DIFFERENCE_ACCOUNT = "6700"
OPENING_BALANCE_ACCOUNT = "9100"


class AccountMap:
    """The account of each cash book, category, revenue type and payment type of an entity."""

    def __init__(self, actor: Actor) -> None:
        self.cash_books = {book.id: book for book in fetch_list_items(actor, CashBook)}
        items: list[ListItem] = [
            *self.cash_books.values(),
            *fetch_list_items(actor, Category),
            *fetch_line_types(actor),
        ]
        self._accounts = {item.id: item.account_number for item in items}
        self._cash_accounts = {book.account_number for book in self.cash_books.values()}

    def get_account(self, item_id: UUID | None) -> str:
        if item_id is None:
            return SUSPENSE_ACCOUNT
        account = self._accounts[item_id]
        if not account:
            raise ValueError(f"account_number of list item {item_id} is empty")
        # Only a cash book posts to its account, so that the two always agree.
        if account in self._cash_accounts and item_id not in self.cash_books:
            return TRANSFER_ACCOUNT_NUMBER
        return account
