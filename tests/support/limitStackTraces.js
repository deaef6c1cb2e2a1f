// Jest maps up to 100 frames to their sources for every error, and each refused request creates two.
Error.stackTraceLimit = 10;
