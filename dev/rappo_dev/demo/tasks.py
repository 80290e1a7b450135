from rappo_dev.demo.companies import Demo


def load_tasks(demo: Demo) -> None:
    pass
