"""Level II from a polling directory, the convention of the NWS, Iowa State and the paid data plans."""
