from rappo_dev.demo.companies import Demo


def load_balances(demo: Demo) -> None:
    pass
