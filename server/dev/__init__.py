from pathlib import Path

import environ

# Runs before dev.settings imports the base settings, which read the environment.
environ.Env.read_env(Path(__file__).resolve().parents[2] / ".env")
