from rappo_dev.demo.companies import Demo


def load_approvals(demo: Demo) -> None:
    pass
