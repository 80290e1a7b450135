from threading import get_ident

import pytest

from rappo.core import threads


@pytest.fixture
def patched_sockets(monkeypatch):
    monkeypatch.setattr(threads, "is_module_patched", lambda _module_name: True)


def test_function_runs_in_the_calling_thread_without_gevent():
    assert threads.run_in_thread(get_ident) == get_ident()


@pytest.mark.usefixtures("patched_sockets")
def test_function_runs_in_another_thread_under_gevent():
    assert threads.run_in_thread(get_ident) != get_ident()


@pytest.mark.usefixtures("patched_sockets")
def test_exception_reaches_the_caller_without_being_printed(capsys):
    with pytest.raises(ValueError, match="invalid literal"):
        threads.run_in_thread(int, "x")

    assert capsys.readouterr().err == ""
