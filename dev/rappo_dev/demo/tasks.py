from datetime import timedelta
from io import BytesIO
from typing import Any

from rappo.documents.uploads import create_document
from rappo.entities.actor import Actor
from rappo.tasks.models import Task, TaskStatus
from rappo.tasks.services import create_task, create_task_comment, update_task
from rappo_dev.demo.clock import TODAY, travel_to
from rappo_dev.demo.companies import Demo, DemoCompany
from rappo_dev.demo.files import build_pdf


def load_tasks(demo: Demo) -> None:
    _load_trustee_tasks(demo.restaurant)
    _load_staff_tasks(demo.restaurant)
    _load_builder_tasks(demo.builder)


def _load_trustee_tasks(company: DemoCompany) -> None:
    anna, reto, luca = company.admin, company.trustee, company.members["Luca"]

    task = _assign_task(
        reto,
        anna,
        "Send last month’s bank statements",
        days_ago=4,
        due_in_days=4,
        description="Both accounts, please: the business account and the rent deposit.",
    )
    _add_comment(anna, task, "Is the PDF from e-banking enough?", days_ago=3)
    _add_comment(reto, task, "Yes, as long as it shows the closing balance.", days_ago=1)

    task = _assign_task(reto, luca, "Upload the receipt for stamps", days_ago=9, due_in_days=-2)
    _add_comment(luca, task, "I’ll ask at the post office for a copy.", days_ago=2)

    task = _assign_task(anna, reto, "Prepare the VAT return", days_ago=8, due_in_days=21)
    _move_task(reto, task, TaskStatus.IN_PROGRESS, days_ago=2)

    task = _assign_task(
        anna, reto, "Register Nina with the pension fund", days_ago=6, due_in_days=9
    )
    _add_comment(reto, task, "I still need her signed contract.", days_ago=5)
    _move_task(reto, task, TaskStatus.WAITING, days_ago=5)

    task = _assign_task(anna, reto, "Check Arben’s withholding tax rate", days_ago=15)
    _move_task(reto, task, TaskStatus.DONE, days_ago=10)


def _load_staff_tasks(company: DemoCompany) -> None:
    anna, luca, marta, jonas = (
        company.members[name] for name in ("Anna", "Luca", "Marta", "Jonas")
    )

    _assign_task(
        anna,
        marta,
        "Renew the work permit",
        days_ago=1,
        due_in_days=1,
        description="The appointment is at the Kreisbüro. Bring your passport and a photo.",
    )

    with travel_to(TODAY - timedelta(days=3), "08:50"):
        pdf = build_pdf("Wine inventory", ["Räuschling, Meilen", "Pinot Noir, Maienfeld"])
        document = create_document(anna, name="Wine inventory.pdf", stream=BytesIO(pdf))
    _assign_task(
        anna,
        luca,
        "Count the wine cellar",
        days_ago=3,
        due_in_days=14,
        description="Count open bottles as half. Reto needs the total for the accounts.",
        document_ids=[document.id],
    )

    task = _assign_task(anna, marta, "Update the allergen list", days_ago=5, due_in_days=3)
    _move_task(marta, task, TaskStatus.IN_PROGRESS, days_ago=2)

    task = _assign_task(anna, jonas, "Book the coffee machine service", days_ago=7)
    _move_task(jonas, task, TaskStatus.DONE, days_ago=0)


def _load_builder_tasks(company: DemoCompany) -> None:
    peter, reto = company.admin, company.trustee
    _assign_task(peter, reto, "Send the payroll totals to Suva", days_ago=0, due_in_days=12)
    _assign_task(reto, peter, "Send the excavator’s leasing contract", days_ago=12, due_in_days=-3)
    _assign_task(peter, company.members["Tiago"], "Take the van to its inspection", days_ago=2)


def _assign_task(
    creator: Actor,
    assignee: Actor,
    title: str,
    *,
    days_ago: int,
    due_in_days: int | None = None,
    **values: Any,
) -> Task:
    due = None if due_in_days is None else TODAY + timedelta(days=due_in_days)
    with travel_to(TODAY - timedelta(days=days_ago), "09:12"):
        return create_task(creator, title=title, assignee_id=assignee.user_id, due=due, **values)


def _add_comment(author: Actor, task: Task, body: str, *, days_ago: int) -> None:
    with travel_to(TODAY - timedelta(days=days_ago), "14:35"):
        create_task_comment(author, task.id, body=body)


def _move_task(actor: Actor, task: Task, status: TaskStatus, *, days_ago: int) -> None:
    with travel_to(TODAY - timedelta(days=days_ago), "16:20"):
        update_task(actor, task.id, version=task.version, status=status)
