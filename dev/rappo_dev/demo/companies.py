"""A restaurant with two sites, a builder, and a trustee who serves both."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from rappo.accounts.models import User
from rappo.accounts.services import create_user
from rappo.core.dates import ONE_DAY
from rappo.core.translations import Language
from rappo.employees.models import PayType
from rappo.entities.actor import Actor
from rappo.entities.models import Industry
from rappo.entities.permissions import Role
from rappo.entities.queries import find_actor
from rappo.onboarding.entity_creation import create_entity
from rappo.onboarding.invite_acceptance import activate_membership
from rappo.onboarding.invites import create_invite
from rappo.onboarding.locations import set_up_location
from rappo_dev.demo.clock import FIRST_DAY, TODAY, travel_to

LOGINS = json.loads((Path(__file__).parents[2] / "demoLogins.json").read_text())


class DemoCompany:
    """`members` holds each member's actor by first name, and `locations` each location by name."""

    def __init__(self, owner: User, location_names: list[str], **entity_values: Any) -> None:
        self.admin = find_actor(owner, create_entity(owner, **entity_values).id)
        self.members = {owner.first_name: self.admin}
        self.locations = {name: set_up_location(self.admin, name=name) for name in location_names}

    @property
    def trustee(self) -> Actor:
        return next(actor for actor in self.members.values() if actor.role is Role.TRUSTEE)

    def add_member(self, user: User, role: Role, **invite_values: Any) -> None:
        membership = create_invite(self.admin, email=user.email, role=role, **invite_values)
        activate_membership(membership, user)
        self.members[user.first_name] = Actor(user, membership)

    def add_staff(self, name: str, location: str, role: Role = Role.EMPLOYEE, **terms: Any) -> None:
        domain = self.admin.user.email.partition("@")[2]
        user = create_demo_user(name, f"{name.split()[0].lower()}@{domain}")
        self.add_member(user, role, location_ids=[self.locations[location].id], **terms)


@dataclass(frozen=True)
class Demo:
    restaurant: DemoCompany
    builder: DemoCompany


def create_demo_user(name: str, email: str) -> User:
    first_name, last_name = name.split()
    user = create_user(
        email=email,
        password=LOGINS["password"],
        first_name=first_name,
        last_name=last_name,
        language=Language.DE,
    )
    user.is_email_verified = True
    return user


def create_companies() -> Demo:
    with travel_to(FIRST_DAY, "06:00"):
        demo = Demo(_create_restaurant(), _create_builder())
        trustee = create_demo_user("Reto Meier", LOGINS["emails"]["trustee"])
        demo.restaurant.add_member(trustee, Role.TRUSTEE)
        demo.builder.add_member(trustee, Role.TRUSTEE)
    with travel_to(TODAY - ONE_DAY, "11:40"):
        create_invite(
            demo.restaurant.admin,
            email="nina@seeblick.example",
            role=Role.EMPLOYEE,
            first_name="Nina",
            last_name="Graf",
            location_ids=[demo.restaurant.locations["Lakeside"].id],
            pay_type=PayType.HOURLY,
        )
    return demo


def _create_restaurant() -> DemoCompany:
    company = DemoCompany(
        create_demo_user("Anna Keller", LOGINS["emails"]["admin"]),
        ["Lakeside", "Old Town"],
        name="Restaurant Seeblick",
        canton="ZH",
        uid_number="CHE-999.123.455",
        industry=Industry.HOSPITALITY,
    )
    company.add_staff("Luca Bernasconi", "Old Town", Role.MANAGER)
    company.add_staff("Marta Silva", "Lakeside", workload_pct=80)
    company.add_staff("Jonas Frei", "Lakeside")
    company.add_staff("Camille Rochat", "Old Town", pay_type=PayType.HOURLY)
    company.add_staff("Arben Berisha", "Old Town", workload_pct=60)
    return company


def _create_builder() -> DemoCompany:
    company = DemoCompany(
        create_demo_user("Peter Ammann", LOGINS["emails"]["builder"]),
        ["Werkhof Thun"],
        name="Tiefbau Ammann AG",
        canton="BE",
        industry=Industry.CONSTRUCTION,
    )
    company.add_staff("Tiago Pereira", "Werkhof Thun")
    company.add_staff("Simon Zbinden", "Werkhof Thun")
    return company
