"""A user's home, favourite and operated airfields."""
