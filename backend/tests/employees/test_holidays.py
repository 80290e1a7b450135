from tests.support.employees import is_holiday

GOOD_FRIDAY = "2027-03-26"


def test_holiday_of_entity_canton_applies(company):
    assert is_holiday(company.employee, GOOD_FRIDAY)


def test_leave_days_rule_has_no_holidays_by_date(create_company):
    assert not is_holiday(create_company(industry="hospitality").employee, GOOD_FRIDAY)
