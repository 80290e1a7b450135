import click
from flask.cli import with_appcontext
from sqlalchemy import select

from rappo.core.database import session
from rappo.core.storage import calculate_file_hash
from rappo.documents.models import Document


@click.command("verify")
@with_appcontext
def verify_document_files() -> None:
    """Compare every document's file with its SHA-256. Exit with status 1 if one differs."""
    documents = session.execute(select(Document.id, Document.storage_key, Document.sha256)).all()
    damaged_file_count = 0
    for document in documents:
        file_hash = calculate_file_hash(document.storage_key)
        if file_hash != document.sha256:
            result = "CHANGED" if file_hash else "MISSING"
            click.echo(f"{document.id} {document.storage_key}: {result}")
            damaged_file_count += 1
    click.echo(f"{len(documents) - damaged_file_count} of {len(documents)} files intact")
    if damaged_file_count:
        raise click.ClickException(f"damaged file count is {damaged_file_count}, expected 0")
