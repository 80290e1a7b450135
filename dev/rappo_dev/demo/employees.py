"""Personal data, a workload change, a leaver, a second model and the builder's seasons."""

from dataclasses import asdict
from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from stdnum import ean, iban

from rappo.core.database import session
from rappo.core.dates import ONE_DAY, get_month_end
from rappo.employees import working_time_models
from rappo.employees.contracts import create_contract
from rappo.employees.holiday_overrides import set_holiday
from rappo.employees.memberships import remove_employee
from rappo.employees.models import MaritalStatus, PayType
from rappo.employees.presets import SERVICES_PRESET
from rappo.employees.profiles import update_profile
from rappo.employees.queries import get_employee, get_working_time_model
from rappo.entities.actor import Actor
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany

# Address, birth date, marital status, child count and emergency contact, by first name.
PROFILES = {
    "Anna": ("Seestrasse 118\n8700 Küsnacht", "1979-04-12", "married", 2, "Beat Keller"),
    "Luca": ("Josefstrasse 41\n8005 Zürich", "1988-09-03", "single", 0, "Giulia Bernasconi"),
    "Marta": ("Badenerstrasse 310\n8004 Zürich", "1992-06-21", "married", 1, "Rui Silva"),
    "Jonas": ("Dorfstrasse 7\n8802 Kilchberg", "1999-11-30", "single", 0, "Regula Frei"),
    "Camille": ("Bülachstrasse 5\n8057 Zürich", "2003-02-17", "single", 0, "Anne Rochat"),
    "Arben": ("Zürcherstrasse 62\n8953 Dietikon", "1985-08-08", "married", 3, "Lindita Berisha"),
    "Peter": ("Aarestrasse 24\n3600 Thun", "1968-01-25", "married", 2, "Vreni Ammann"),
    "Tiago": ("Bernstrasse 90\n3613 Steffisburg", "1983-05-14", "married", 2, "Inês Pereira"),
    "Simon": ("Seeweg 3\n3700 Spiez", "1996-10-02", "single", 0, "Hans Zbinden"),
}


def load_employees(demo: Demo) -> None:
    with travel_to(FIRST_DAY, "06:10"):
        _fill_profiles(demo.restaurant)
        _fill_profiles(demo.builder)
        _add_leaver(demo.restaurant)
        _set_up_builder_calendar(demo.builder.admin)
        working_time_models.create_working_time_model(
            demo.restaurant.admin, name="Büro", **asdict(SERVICES_PRESET)
        )
    members = demo.restaurant.members
    with travel_to(TODAY - timedelta(days=3), "15:20"):
        create_contract(
            demo.restaurant.admin,
            get_employee(members["Arben"], None).id,
            valid_from=get_month_end(TODAY) + ONE_DAY,
            workload_pct=80,
        )
    with travel_to(TODAY - ONE_DAY, "20:41"):
        _update_own_profile(
            members["Jonas"], address="Albisstrasse 33\n8038 Zürich", iban=_build_iban(42)
        )


def _fill_profiles(company: DemoCompany) -> None:
    """Set the columns directly: `update_profile` would list each value as a payroll change."""
    for index, (first_name, profile) in enumerate(PROFILES.items()):
        if first_name not in company.members:
            continue
        address, birth_date, marital_status, child_count, contact_name = profile
        employee = get_employee(company.members[first_name], None)
        employee.address = address
        employee.phone = f"079 555 01 2{index}"
        employee.emergency_contact = f"{contact_name}, 078 555 02 4{index}"
        employee.birth_date = date.fromisoformat(birth_date)
        employee.marital_status = MaritalStatus(marital_status)
        employee.child_count = child_count
        employee.ahv_number = _build_ahv_number(index)
        employee.iban = _build_iban(index)
    session.flush()


def _update_own_profile(actor: Actor, **values: Any) -> None:
    employee = get_employee(actor, None)
    update_profile(actor, employee.id, version=employee.version, **values)


def _add_leaver(company: DemoCompany) -> None:
    start_date = FIRST_DAY - timedelta(weeks=30)
    company.add_staff("Zoë Müller", "Lakeside", start_date=start_date, pay_type=PayType.HOURLY)
    leaver = get_employee(company.members.pop("Zoë"), None)
    remove_employee(company.admin, leaver.id, end_date=FIRST_DAY - ONE_DAY)


def _set_up_builder_calendar(admin: Actor) -> None:
    model = get_working_time_model(admin.entity_id, None)
    season = {
        "name": "Sommer",
        "first_day": date(TODAY.year, 5, 1),
        "last_day": date(TODAY.year, 9, 30),
        "weekly_hours": Decimal("42.5"),
    }
    working_time_models.update_working_time_model(
        admin, model.id, version=model.version, seasons=[season]
    )
    christmas_eve = date(TODAY.year, 12, 24)
    set_holiday(admin, day=christmas_eve, name="Heiligabend", is_observed=True, is_yearly=True)


def _build_iban(index: int) -> str:
    account_number = f"09999000000123{index:03}"
    return f"CH{iban.calc_check_digits(f'CH00{account_number}')}{account_number}"


def _build_ahv_number(index: int) -> str:
    prefix = f"756.1234.567{index}.0"
    return prefix + ean.calc_check_digit(prefix.replace(".", ""))
