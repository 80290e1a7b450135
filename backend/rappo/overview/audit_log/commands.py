import click
from flask.cli import with_appcontext
from sqlalchemy import select

from rappo.audit.verification import verify_audit_chain
from rappo.core.database import session
from rappo.entities.models import Entity


@click.command("verify")
@with_appcontext
def verify_audit_chains() -> None:
    """Verify the audit chain of every entity. Exit with status 1 if one is broken."""
    broken_chain_count = 0
    for entity in session.scalars(select(Entity).order_by(Entity.name)).all():
        verification = verify_audit_chain(entity.id)
        if verification.is_intact:
            result = f"intact, {verification.valid_event_count} events"
        else:
            result = f"BROKEN at sequence {verification.valid_event_count + 1}"
            broken_chain_count += 1
        click.echo(f"{entity.id} {entity.name}: {result}")
    if broken_chain_count:
        raise click.ClickException(f"broken chain count is {broken_chain_count}, expected 0")
