"""Level II from the NOAA open data buckets: real-time chunks and archived volumes."""
