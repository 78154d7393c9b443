"""Tests that cover every operation in the OpenAPI file."""
