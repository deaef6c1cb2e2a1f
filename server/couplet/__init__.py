import gc

VERSION = "0.1.0"

# With Python 3.11's threshold of 700, collections take an eighth of a process's start.
gc.set_threshold(10_000)
