"""Password hashing."""

import unicodedata
from threading import Semaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from rappo.core.threads import run_in_thread

# The Argon2id parameters of the OWASP Password Storage Cheat Sheet.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
# Bounds the memory and the cores that a burst of sign-ins takes from other requests.
_hashing_semaphore = Semaphore(2)


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return run_in_thread(_hasher.hash, _encode_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal which accounts exist.
        hash_password(password)
        return False
    try:
        with _hashing_semaphore:
            return run_in_thread(_hasher.verify, password_hash, _encode_password(password))
    except VerifyMismatchError:
        return False


def _encode_password(password: str) -> bytes:
    return unicodedata.normalize("NFC", password).encode(errors="surrogatepass")
