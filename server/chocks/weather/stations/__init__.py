"""Airfields' own weather stations, which upload with the Weather Underground protocol."""
