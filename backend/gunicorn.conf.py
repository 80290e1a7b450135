"""gunicorn settings. `WEB_CONCURRENCY` sets the number of processes."""

import gc

import gevent
from gunicorn.config import Config
from gunicorn.glogging import Logger
from psycogreen.gevent import patch_psycopg

from rappo.core.logs.formatting import configure_logging


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        configure_logging(self.loglevel)


logger_class = JsonLogger
worker_class = "gevent"
worker_connections = 4000
keepalive = 75


def post_fork(_server: object, _worker: object) -> None:
    # Lets other greenlets run while psycopg2 waits for PostgreSQL.
    patch_psycopg()


def post_worker_init(_worker: object) -> None:
    # With the default of 10 threads, a few uploads to a stalled store would block every sign-in.
    gevent.get_hub().threadpool.maxsize = 100
    # A full collection would otherwise traverse all imported modules, and stall every request.
    gc.freeze()
    # With the default of 700 allocations, a long list is traversed many times while it is built.
    gc.set_threshold(50_000)
