from tests.support.api import get_body, get_field_errors, get_items
from tests.support.employees import is_holiday

GOOD_FRIDAY = "2027-03-26"
CORPUS_CHRISTI = "2027-05-27"


def test_holiday_of_entity_canton_applies(company):
    assert is_holiday(company.employee, GOOD_FRIDAY)
    assert not is_holiday(company.employee, CORPUS_CHRISTI)


def test_canton_of_location_takes_precedence(company):
    location = get_body(company.admin.post("/locations", name="Luzern", canton="LU"))

    assert is_holiday(company.create_member(location_ids=[location["id"]]), CORPUS_CHRISTI)


def test_leave_days_rule_has_no_holidays_by_date(create_company):
    assert not is_holiday(create_company(industry="hospitality").employee, GOOD_FRIDAY)


def test_holidays_are_named_in_language_of_user(company):
    company.admin.patch("/me", language="fr")

    holidays = get_items(company.admin.get("/holidays", year=2027))

    assert {item["date"]: item["name"] for item in holidays}[GOOD_FRIDAY] == "Vendredi saint"


def test_struck_holiday_does_not_apply(company):
    company.admin.put("/holidays", date=GOOD_FRIDAY, is_observed=False)

    assert not is_holiday(company.employee, GOOD_FRIDAY)


def test_struck_holiday_can_be_restored(company):
    company.admin.put("/holidays", date=GOOD_FRIDAY, is_observed=False)

    company.admin.put("/holidays", date=GOOD_FRIDAY, is_observed=True, is_yearly=True)

    assert is_holiday(company.employee, GOOD_FRIDAY)


def test_added_holiday_applies_to_own_entity_only(company, create_company):
    company.admin.put("/holidays", date="2027-04-19", name="Sechseläuten", is_observed=True)

    assert is_holiday(company.employee, "2027-04-19")
    assert not is_holiday(create_company().employee, "2027-04-19")


def test_striking_first_year_keeps_yearly_holiday(company):
    company.admin.put("/holidays", date="2027-12-24", name="Eve", is_observed=True, is_yearly=True)

    company.admin.put("/holidays", date="2027-12-24", is_observed=False)

    assert not is_holiday(company.employee, "2027-12-24")
    assert is_holiday(company.employee, "2028-12-24")


def test_custom_holiday_requires_name(company):
    response = company.admin.put("/holidays", date="2027-04-19", is_observed=True)

    assert get_field_errors(response) == {"name": "required"}
