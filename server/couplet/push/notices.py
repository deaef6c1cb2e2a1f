"""The Redis channel on which the workers tell every API process what has changed."""

from redis import Redis

CHANNEL = "couplet:push"
# Every other subject is a site id.
ALERT_SUBJECT = "/alerts"


def publish_notice(redis: Redis, subject: str) -> None:
    redis.publish(CHANNEL, subject)
