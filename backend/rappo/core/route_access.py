"""Decorators with which a view opts out of the default: an active membership in the entity."""

from collections.abc import Callable
from enum import Enum, auto
from typing import Any, TypeVar

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


class AccessLevel(Enum):
    ANONYMOUS = auto()
    USER = auto()
    MEMBER = auto()


def allow_anonymous(view: ViewT) -> ViewT:
    vars(view)["access_level"] = AccessLevel.ANONYMOUS
    return view


def allow_without_entity(view: ViewT) -> ViewT:
    vars(view)["access_level"] = AccessLevel.USER
    return view


def get_access_level(view: Callable[..., Any]) -> AccessLevel:
    return getattr(view, "access_level", AccessLevel.MEMBER)
