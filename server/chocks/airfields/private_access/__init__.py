"""Pilots' requests to see a private airfield, and its operators' decisions."""
