"""Polar radar data in the OPERA data information model (ODIM) for HDF5."""
