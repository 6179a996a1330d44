from dev.fakes.public_system.app import create_public_system
from dev.fakes.public_system.connection import connect_area

__all__ = ["connect_area", "create_public_system"]
