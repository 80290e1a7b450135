from rappo_dev.demo.companies import Demo


def load_employees(demo: Demo) -> None:
    pass
