from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from rappo.core.database import commit_transaction, session
from rappo.core.jobs import define_job, enqueue_job
from rappo.timekeeping.balances import BalanceBasis
from rappo.timekeeping.checkpoints import refresh_checkpoints, select_employee_ids_to_refresh

BATCH_SIZE = 250
# A read that had to calculate more weeks than this does not wait for the periodic job.
MAX_REMAINING_WEEK_COUNT = 8


@define_job(interval=timedelta(minutes=1))
def refresh_stale_checkpoints() -> None:
    _refresh_employees(session.scalars(select_employee_ids_to_refresh().limit(BATCH_SIZE)).all())


@define_job()
def refresh_employee_checkpoints(employee_ids: list[str]) -> None:
    _refresh_employees(map(UUID, employee_ids))


def enqueue_checkpoint_refresh(bases: Iterable[BalanceBasis]) -> None:
    """Refresh the checkpoints of the employees whose balance was slow to calculate."""
    employee_ids = {
        str(basis.employee.id)
        for basis in bases
        if len(basis.remaining_weeks) > MAX_REMAINING_WEEK_COUNT
    }
    if employee_ids:
        enqueue_job(refresh_employee_checkpoints, sorted(employee_ids))


def _refresh_employees(employee_ids: Iterable[UUID]) -> None:
    for employee_id in employee_ids:
        refresh_checkpoints(employee_id)
        # Release the employee's lock, for which their clock events wait.
        commit_transaction()
