import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.chocks.example",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1:6379",
    "EMAIL_URL": "smtp://127.0.0.1:25",
    "DEFAULT_FROM_EMAIL": "hello@chocks.example",
    "MEDIA_BUCKET_NAME": "chocks-media",
}


def run_deployment_check(variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **variables},
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean():
    result = run_deployment_check(REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_server_refuses_to_start_without_a_required_variable(missing_name):
    variables = {name: value for name, value in REQUIRED_VARIABLES.items() if name != missing_name}

    assert f"Set the {missing_name} environment variable" in run_deployment_check(variables).stderr
