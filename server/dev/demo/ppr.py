def load_demo_data() -> None:
    pass
