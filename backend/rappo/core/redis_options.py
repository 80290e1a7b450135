"""Connection options of every Redis client."""

# Without socket timeouts, an unresponsive Redis blocks its clients indefinitely.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 1, "socket_connect_timeout": 1}
