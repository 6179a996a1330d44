"""Runs the production server on loopback, with a PostgreSQL cluster of its own."""
