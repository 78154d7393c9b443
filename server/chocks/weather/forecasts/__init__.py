"""Model conditions and forecasts, fetched on demand."""
