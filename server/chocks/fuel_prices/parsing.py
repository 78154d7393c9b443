"""Converts Fuel Finder records to unsaved rows. Numbers can arrive as strings."""

import logging
from collections.abc import Callable
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any, TypeVar

from chocks.core.sources import MALFORMED_DATA_ERRORS
from chocks.fuel_prices.models import Forecourt, FuelPrice

logger = logging.getLogger(__name__)

MAX_STORABLE_PENCE = 999_999

Record = dict[str, Any]
Row = TypeVar("Row")


def parse_records(records: list[Record], parse_record: Callable[[Record], Row]) -> list[Row]:
    """Skip each record that `parse_record` rejects, such as one with a null position or price."""
    rows = []
    for record in records:
        try:
            rows.append(parse_record(record))
        except MALFORMED_DATA_ERRORS as error:
            logger.info("Skipped a Fuel Finder record: %r", error)
    return rows


def parse_name(record: Record) -> str:
    """Prefix the brand, which many trading names omit."""
    name, brand = record["trading_name"].strip(), (record.get("brand_name") or "").strip()
    return name if brand.lower() in name.lower() else f"{brand} {name}".strip()


def parse_forecourt(record: Record) -> Forecourt:
    location = record["location"]
    address_parts = [location.get(name) for name in ("address_line_1", "city")]
    return Forecourt(
        id=record["node_id"],
        name=parse_name(record),
        address=", ".join(part.strip() for part in address_parts if part) or None,
        latitude=float(location["latitude"]),
        longitude=float(location["longitude"]),
        is_closed=bool(record.get("temporary_closure") or record.get("permanent_closure")),
    )


def parse_timestamp(text: str) -> datetime:
    timestamp = datetime.fromisoformat(text)
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)


def parse_price(record: Record) -> FuelPrice:
    pence_per_litre = Decimal(str(record["price"]))
    if not 0 < pence_per_litre <= MAX_STORABLE_PENCE:
        raise ValueError(f"price {pence_per_litre} is out of range.")
    timestamp = record.get("price_last_updated")
    return FuelPrice(
        forecourt_id=record["node_id"],
        grade=FuelPrice.Grade(record["fuel_type"].upper()),
        pence_per_litre=pence_per_litre,
        updated_at=parse_timestamp(timestamp) if timestamp else None,
    )
