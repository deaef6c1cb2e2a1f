"""The radar feeds of national weather services outside the US."""
