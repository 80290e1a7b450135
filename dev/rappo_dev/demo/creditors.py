from rappo_dev.demo.companies import Demo


def load_creditors(demo: Demo) -> None:
    pass
