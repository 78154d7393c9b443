from importlib import import_module
from typing import Any

import psycopg
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection, transaction
from psycopg import sql

# Modules of dev.demo in dependency order. Each has an idempotent load_demo_data().
DEMO_MODULES = [
    "accounts",
    "airfields",
    "flights",
    "pilot_records",
    "weather",
    "nearby",
    "ppr",
    "syndicates",
    "events",
    "contributions",
    "flyouts",
]


def create_database(*, drop_existing: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters.pop("dbname")
    try:
        with psycopg.connect(**parameters, dbname="postgres", autocommit=True) as admin:
            if drop_existing:
                statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
                admin.execute(statement.format(sql.Identifier(name)))
            if not admin.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                admin.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot use PostgreSQL at DATABASE_URL: {reason}") from error


def load_demo_data() -> None:
    for module_name in DEMO_MODULES:
        with transaction.atomic():
            import_module(f"dev.demo.{module_name}").load_demo_data()


class Command(BaseCommand):
    help = "Create the database if it is absent, migrate it and load the demo data."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        create_database(drop_existing=reset)
        call_command("migrate", verbosity=0)
        load_demo_data()
