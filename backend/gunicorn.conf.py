"""gunicorn settings. `WEB_CONCURRENCY` sets the number of processes."""

from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
worker_connections = 4000
keepalive = 75


def post_fork(_server: object, _worker: object) -> None:
    # Lets other greenlets run while psycopg2 waits for PostgreSQL.
    patch_psycopg()
