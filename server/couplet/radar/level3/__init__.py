"""NEXRAD and TDWR Level III products."""
