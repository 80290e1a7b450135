"""Exits with one line that names the first missing prerequisite of `npm run dev`."""

import os
import sys

try:
    import pytesseract
    import redis
    from sqlalchemy.exc import OperationalError

    from rappo_dev.database import connect_to_server
except ModuleNotFoundError:
    sys.exit("The server's packages are not installed: run `poetry -C backend install`.")

try:
    import magic  # noqa: F401
except ImportError:
    sys.exit("libmagic is not installed.")

OCR_LANGUAGES = {"deu", "eng", "fra", "ita"}


def check_postgresql() -> None:
    try:
        connect_to_server().close()
    except OperationalError as error:
        sys.exit(f"PostgreSQL is not reachable at DATABASE_URL: {str(error.orig).splitlines()[0]}")


def check_redis() -> None:
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_timeout=2).ping()
    except redis.RedisError as error:
        sys.exit(f"Redis is not reachable at REDIS_URL: {error}")


def check_tesseract() -> None:
    try:
        missing_languages = OCR_LANGUAGES - set(pytesseract.get_languages())
    except pytesseract.TesseractNotFoundError:
        sys.exit("Tesseract is not installed.")
    if missing_languages:
        sys.exit(f"Tesseract lacks the language data for {', '.join(sorted(missing_languages))}.")


if __name__ == "__main__":
    check_postgresql()
    check_redis()
    check_tesseract()
