"""Loads the demo data once, through the server's services, and prints its logins."""

from sqlalchemy import delete

from rappo.accounts.queries import find_user_by_email
from rappo.core.database import commit_transaction, session
from rappo.core.mail.models import OutgoingMail
from rappo_dev.api import app
from rappo_dev.demo.absences import load_absences
from rappo_dev.demo.approvals import load_approvals
from rappo_dev.demo.balances import load_balances
from rappo_dev.demo.cash import load_cash, load_month_close
from rappo_dev.demo.companies import LOGINS, create_companies
from rappo_dev.demo.creditors import load_creditors
from rappo_dev.demo.documents import load_documents
from rappo_dev.demo.employees import load_employees
from rappo_dev.demo.notifications import load_notifications
from rappo_dev.demo.revenue import load_revenue_history
from rappo_dev.demo.tasks import load_tasks
from rappo_dev.demo.timekeeping import load_timekeeping

# Each takes the `Demo`. They run in this order.
FEATURE_LOADERS = [
    load_employees,
    load_absences,
    load_timekeeping,
    load_balances,
    load_documents,
    load_tasks,
    load_approvals,
    load_revenue_history,
    load_cash,
    load_creditors,
    load_month_close,
    load_notifications,
]


def load_demo() -> None:
    demo = create_companies()
    for load_feature in FEATURE_LOADERS:
        load_feature(demo)
    session.execute(delete(OutgoingMail))
    commit_transaction()


with app.app_context():
    if find_user_by_email(LOGINS["emails"]["admin"]) is None:
        load_demo()

print(f"Demo logins, all with the password {LOGINS['password']}")
for role, email in LOGINS["emails"].items():
    print(f"  {role:<15}{email}")
