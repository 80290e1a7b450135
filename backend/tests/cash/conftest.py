import pytest


@pytest.fixture
def admin(company):
    return company.admin
