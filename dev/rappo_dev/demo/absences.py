from rappo_dev.demo.companies import Demo


def load_absences(demo: Demo) -> None:
    pass
