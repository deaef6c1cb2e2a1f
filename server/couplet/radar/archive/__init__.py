"""Past radar data: time windows of one site, indexed in PostgreSQL and loaded on the bulk queue."""
