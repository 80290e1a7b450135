import json

from redis import Redis

from tests.support.database import execute_sql


class LiveEventListener:
    """Reads the Redis channel on which the app publishes live events."""

    def __init__(self, app):
        settings = app.extensions["settings"]
        self.app = app
        self.redis = Redis.from_url(settings.redis_url)
        self.channel = f"{settings.redis_namespace}:live"

    def list_events(self, resource, function):
        """Call `function`, and return the events that it publishes for `resource`."""
        with self.redis.pubsub() as subscription:
            subscription.subscribe(self.channel)
            messages = subscription.listen()
            next(messages)
            function()
            self.redis.publish(self.channel, "null")
            events = list(iter(lambda: json.loads(next(messages)["data"]), None))
        return [event for event in events if event["data"][0]["resource"] == resource]

    def get_recipient_ids(self, resource, function):
        """Call `function`, and return the ids of the users who are told that `resource` changed."""
        events = self.list_events(resource, function)
        session_ids = [room for event in events for room in event["room"]]
        statement = "SELECT user_id::text FROM user_session WHERE id::text = ANY(:ids)"
        return {user_id for (user_id,) in execute_sql(self.app, statement, ids=session_ids)}
