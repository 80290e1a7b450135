"""gunicorn settings. `WEB_CONCURRENCY` sets the number of processes."""

import gc

import gevent
from gunicorn.arbiter import Arbiter
from psycogreen.gevent import patch_psycopg

from rappo.core.logs.formatting import configure_logging

worker_class = "gevent"
worker_connections = 4000
keepalive = 75


def on_starting(server: Arbiter) -> None:
    configure_logging(server.cfg.loglevel.upper())


def post_fork(_server: object, _worker: object) -> None:
    # Lets other greenlets run while psycopg2 waits for PostgreSQL.
    patch_psycopg()


def post_worker_init(_worker: object) -> None:
    # With the default of 10 threads, a few uploads to a stalled store would block every sign-in.
    gevent.get_hub().threadpool.maxsize = 100
    # A full collection would otherwise traverse all imported modules, and stall every request.
    gc.freeze()
