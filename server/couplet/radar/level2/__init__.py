"""NEXRAD and TDWR Level II (Archive II), after NOAA's interface control documents 2620010 and 2620002."""
