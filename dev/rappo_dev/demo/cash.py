from rappo_dev.demo.companies import Demo


def load_cash(demo: Demo) -> None:
    pass
