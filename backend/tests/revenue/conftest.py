import pytest

from tests.support.revenue import create_line_types


@pytest.fixture(autouse=True)
def line_types(company):
    return create_line_types(company.admin)
