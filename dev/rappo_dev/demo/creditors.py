"""Supplier invoices in every state, with a duplicate, a changed IBAN and a credit note."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from typing import Any
from uuid import UUID

from rappo.accounting.queries import select_visible_categories
from rappo.core.database import session
from rappo.creditors.invoices import create_invoice, create_invoice_comment
from rappo.creditors.models import CreditorInvoice, InvoiceStatus
from rappo.creditors.transitions import approve_invoice, pay_invoice
from rappo.documents.models import DocumentPurpose
from rappo.documents.uploads import create_document
from rappo.extraction.models import ExtractionKind
from rappo.extraction.services import start_extraction
from rappo_dev.demo.clock import TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf
from rappo_dev.demo.scans import build_invoice_pdf
from tests.support.scans import QR_IBAN, build_qr_reference

PAYMENT_TERM = timedelta(days=30)
SUPPLIER_ADDRESS = {
    "street": "Industriestrasse",
    "building_number": "8",
    "postal_code": "6005",
    "town": "Luzern",
    "country": "CH",
}


@dataclass(frozen=True)
class DemoInvoice:
    days_ago: int
    supplier: str
    number: str
    amount: str
    category_key: str = "goods"
    status: InvoiceStatus = InvoiceStatus.TO_CHECK
    iban: str | None = QR_IBAN

    @property
    def day(self) -> date:
        return TODAY - timedelta(days=self.days_ago)


REPAIR_INVOICE = DemoInvoice(29, "Kältetechnik Frey", "5531", "1240.50", "other")
RESTAURANT_INVOICES = [
    DemoInvoice(
        38,
        "Weinhaus Brunner",
        "7714",
        "1865.40",
        "goods",
        InvoiceStatus.PAID,
        "CH7709999000000012345",
    ),
    DemoInvoice(35, "Alpina Getränke AG", "20418", "2310.85", "goods", InvoiceStatus.PAID),
    DemoInvoice(33, "Wäscherei Limmat", "3302", "684.30", "cleaning", InvoiceStatus.APPROVED),
    DemoInvoice(18, "Alpina Getränke AG", "20563", "1978.60", "goods", InvoiceStatus.APPROVED),
    DemoInvoice(6, "Weinhaus Brunner", "7790", "2148.00"),
    DemoInvoice(4, "Alpina Getränke AG", "G-1187", "-164.50", iban=None),
]
RESTAURANT_UPLOADS = [REPAIR_INVOICE, DemoInvoice(1, "Gastro Bedarf Suter", "88412", "412.75")]
BUILDER_INVOICES = [
    DemoInvoice(36, "Kieswerk Aare AG", "61204", "8420.00", "material", InvoiceStatus.APPROVED),
    DemoInvoice(9, "Baumaschinen Wyss", "4471", "3156.90", "other"),
]


def load_creditors(demo: Demo) -> None:
    restaurant = demo.restaurant
    for invoice in RESTAURANT_INVOICES:
        _enter_invoice(restaurant, invoice)
    for invoice in BUILDER_INVOICES:
        _enter_invoice(demo.builder, invoice)
    repair_invoice = _enter_invoice(restaurant, REPAIR_INVOICE)
    with travel_to(TODAY - timedelta(days=2), "13:35"):
        body = "Isn’t the cold room still under warranty?"
        create_invoice_comment(restaurant.trustee, repair_invoice.id, body=body)
    for invoice in RESTAURANT_UPLOADS:
        start_extraction(
            restaurant.admin, _upload_invoice(restaurant, invoice), ExtractionKind.INVOICE
        )


def _upload_invoice(company: DemoCompany, invoice: DemoInvoice) -> UUID:
    title = f"{invoice.supplier} {invoice.number}"
    if invoice.iban == QR_IBAN:
        data = build_invoice_pdf(invoice.supplier, invoice.number, invoice.day, invoice.amount)
    else:
        data = build_pdf(title, [f"{invoice.day:%d.%m.%Y}", f"Total CHF {invoice.amount}"])
    return create_document(
        company.admin, name=f"{title}.pdf", stream=BytesIO(data), purpose=DocumentPurpose.INVOICE
    ).id


def _build_values(company: DemoCompany, invoice: DemoInvoice) -> dict[str, Any]:
    categories = select_visible_categories(company.admin).filter_by(key=invoice.category_key)
    amount = Decimal(invoice.amount)
    return {
        "supplier": invoice.supplier,
        "supplier_address": SUPPLIER_ADDRESS,
        "invoice_no": invoice.number,
        "invoice_date": invoice.day,
        "due_date": invoice.day + PAYMENT_TERM,
        "amount": amount,
        "vat_lines": [{"rate": Decimal("8.1"), "amount": amount}],
        "category_id": session.scalars(categories).one().id,
        "iban": invoice.iban,
        "qr_reference": build_qr_reference(invoice.number) if invoice.iban == QR_IBAN else None,
    }


def _enter_invoice(company: DemoCompany, invoice: DemoInvoice) -> CreditorInvoice:
    with travel_to(invoice.day + timedelta(days=2), "10:20"):
        document_id = _upload_invoice(company, invoice)
        record = create_invoice(
            company.admin, document_id=document_id, **_build_values(company, invoice)
        )
    if invoice.status is not InvoiceStatus.TO_CHECK:
        with travel_to(invoice.day + timedelta(days=4), "15:45"):
            approve_invoice(company.admin, record.id)
    if invoice.status is InvoiceStatus.PAID:
        with travel_to(record.due_date, "08:30"):
            pay_invoice(company.trustee, record.id, payment_date=record.due_date)
    return record
