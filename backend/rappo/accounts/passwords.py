"""Password hashing."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# The Argon2id parameters of the OWASP Password Storage Cheat Sheet.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return _hasher.hash(_encode_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that timing does not reveal which accounts exist.
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, _encode_password(password))
    except VerifyMismatchError:
        return False


def _encode_password(password: str) -> bytes:
    return unicodedata.normalize("NFC", password).encode(errors="surrogatepass")
