"""The paid data plan: a polling directory that each subscriber reads with a personal key."""
