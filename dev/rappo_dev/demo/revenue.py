from rappo_dev.demo.companies import Demo


def load_revenue(demo: Demo) -> None:
    pass
