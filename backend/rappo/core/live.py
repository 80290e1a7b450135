"""The Socket.IO server. Processes exchange its events through Redis."""

from typing import Any

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import RedisManager

from rappo.core.database import run_after_commit
from rappo.core.redis_options import REDIS_TIMEOUT_OPTIONS
from rappo.core.settings import Settings

# Without long polling, several API processes need no sticky sessions.
SERVER_OPTIONS: dict[str, Any] = {"async_mode": "gevent", "transports": ["websocket"]}

socket_server = SocketIO(**SERVER_OPTIONS)


def init_live_events(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_namespace}:live"
    socket_server.init_app(
        app,
        message_queue=settings.redis_url,
        channel=channel,
        # Sockets authenticate with a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    # Publishing needs socket timeouts, which would interrupt the server's idle subscription.
    app.extensions["live_publisher"] = RedisManager(
        settings.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUT_OPTIONS
    )


def emit_after_commit(event_name: str, data: dict[str, str | None], rooms: list[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        publisher = current_app.extensions["live_publisher"]
        run_after_commit(lambda: publisher.emit(event_name, data, namespace="/", room=rooms))
