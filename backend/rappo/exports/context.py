"""What a builder receives."""

from collections.abc import Callable, Collection, Iterator
from dataclasses import dataclass
from functools import cached_property
from typing import TypeVar

from rappo.accounts.models import User
from rappo.core.errors import NotFoundError
from rappo.core.translations import translate_section
from rappo.entities.actor import Actor
from rappo.entities.queries import find_actor
from rappo.exports.models import Export
from rappo.exports.periods import Period

ItemT = TypeVar("ItemT")


@dataclass
class ExportContext:
    export: Export
    report_progress: Callable[[int], None] = lambda progress_pct: None

    @property
    def user(self) -> User:
        return self.export.user

    @cached_property
    def actor(self) -> Actor:
        """The requester in the exported entity. An export of personal data has none."""
        actor = find_actor(self.user, self.export.entity_id) if self.export.entity_id else None
        if actor is None:
            raise NotFoundError(f"active membership for export {self.export.id} not found")
        return actor

    @property
    def period(self) -> Period:
        """The first and last day of an accounting or payroll export."""
        if self.export.first_day is None or self.export.last_day is None:
            raise ValueError(f"export of kind {self.export.kind} has no period")
        return self.export.first_day, self.export.last_day

    def translate_section(self, section: str, /, **values: object) -> dict[str, str]:
        """Return a section of this package's translations.toml in the requester's language."""
        return translate_section("rappo.exports", section, self.user.language, **values)

    def track_progress(
        self, items: Collection[ItemT], start_pct: int = 0, end_pct: int = 99
    ) -> Iterator[ItemT]:
        """Yield `items`, while the progress moves from `start_pct` to `end_pct`."""
        for index, item in enumerate(items):
            self.report_progress(start_pct + (end_pct - start_pct) * index // len(items))
            yield item
