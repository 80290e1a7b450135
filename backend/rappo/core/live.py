"""The Socket.IO server. Processes exchange its events through Redis."""

import json
import logging
from typing import Any

from flask import Flask, current_app
from flask_socketio import SocketIO
from socketio import PubSubManager

from rappo.core.redis_access import get_redis
from rappo.core.settings import Settings

# Without long polling, several API processes need no sticky sessions.
SERVER_OPTIONS: dict[str, Any] = {"async_mode": "gevent", "transports": ["websocket"]}

socket_server = SocketIO(**SERVER_OPTIONS)


class LivePublisher(PubSubManager):  # type: ignore[misc]
    """Publishes once and raises on failure, whereas `RedisManager` retries and hides it."""

    def _publish(self, data: dict[str, Any]) -> None:
        get_redis().publish(self.channel, json.dumps(data))


def init_live_events(app: Flask, settings: Settings) -> None:
    channel = f"{settings.redis_namespace}:live"
    socket_server.init_app(
        app,
        message_queue=settings.redis_url,
        channel=channel,
        # Sockets authenticate with a bearer token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        # By default, both libraries add a plain-text handler of their own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )
    app.extensions["live_publisher"] = LivePublisher(channel, write_only=True)


def emit_event(event_name: str, data: dict[str, str | None], rooms: list[str]) -> None:
    # Socket.IO treats an empty recipient list as a broadcast.
    if rooms:
        current_app.extensions["live_publisher"].emit(event_name, data, namespace="/", room=rooms)
