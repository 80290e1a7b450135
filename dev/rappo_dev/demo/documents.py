from collections.abc import Collection, Sequence
from datetime import timedelta
from io import BytesIO

from rappo.documents.folders import create_folder
from rappo.documents.models import Document
from rappo.documents.services import update_document
from rappo.documents.uploads import create_document
from rappo.entities.actor import Actor
from rappo.entities.permissions import Role
from rappo_dev.demo.clock import TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf

EVERYONE = (Role.TRUSTEE, Role.MANAGER, Role.EMPLOYEE)
HANDBOOK_LINES = [
    "# 1. Working time",
    "Clock in when you are ready for work, and record every pause.",
    "Submit your week by Monday noon.",
    "",
    "# 2. Illness and accident",
    "Call your location before your shift starts, then file a report.",
    "From the fourth day we need a medical certificate.",
    "",
    "# 3. Vacation",
    "Ask at least one month ahead. Two weeks a year are taken in one piece.",
    "",
    "# 4. Meals",
    "Lunch\tCHF 10.00",
    "Dinner\tCHF 8.00",
]
LEASE_LINES = [
    "Landlord: Seeufer Immobilien AG, Zürich",
    "Restaurant with 64 seats, terrace, kitchen and cellar",
    "",
    "Net rent\tCHF 6’400.00",
    "Service charges\tCHF 720.00",
    "# Total per month\tCHF 7’120.00",
]
POLICY_LINES = [
    "Policy 48.210.775",
    "",
    "Sum insured\tCHF 5’000’000.00",
    "Deductible\tCHF 500.00",
    "# Annual premium\tCHF 1’284.60",
]
CHECKLIST_LINES = [
    "# Every evening",
    "Record the temperature of each refrigerator\tat most 5 °C",
    "Record the temperature of the freezer\tat most -18 °C",
    "Label and date all open food",
    "Clean and disinfect the work surfaces",
]


def load_documents(demo: Demo) -> None:
    for company in (demo.restaurant, demo.builder):
        _upload_employment_contracts(company)
        _upload(company.admin, "Insurance/Liability policy", POLICY_LINES, 33, [Role.TRUSTEE])
        _upload(company.admin, "Staff handbook", HANDBOOK_LINES, 30, EVERYONE)
    admin = demo.restaurant.admin
    _upload(admin, "Contracts/Lease Lakeside", LEASE_LINES, 36)
    _upload(
        demo.restaurant.members["Luca"], "Hygiene checklist", CHECKLIST_LINES, 4, [Role.EMPLOYEE]
    )
    create_folder(admin, path="Permits")


def _upload_employment_contracts(company: DemoCompany) -> None:
    for member in company.members.values():
        if member.role not in (Role.MANAGER, Role.EMPLOYEE):
            continue
        lines = [
            f"Employer\t{member.entity.name}",
            f"Employee\t{member.user.name}",
            "Trial period\t3 months",
            "Notice period\t1 month",
        ]
        path = f"Contracts/Staff/Contract {member.user.name}"
        document = _upload(company.admin, path, lines, 40)
        with travel_to(TODAY - timedelta(days=40), "09:30"):
            update_document(
                company.admin,
                document.id,
                version=document.version,
                visible_user_ids=[member.user_id],
            )


def _upload(
    actor: Actor, path: str, lines: Sequence[str], age_days: int, roles: Collection[Role] = ()
) -> Document:
    folder, _, title = path.rpartition("/")
    stream = BytesIO(build_pdf(title, lines))
    with travel_to(TODAY - timedelta(days=age_days)):
        return create_document(
            actor, name=f"{title}.pdf", stream=stream, folder=folder, visible_roles=roles
        )
