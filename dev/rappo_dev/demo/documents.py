from rappo_dev.demo.companies import Demo


def load_documents(demo: Demo) -> None:
    pass
