"""Invite codes, in Crockford's base 32, whose alphabet has no look-alike characters."""

import secrets
import unicodedata

CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 8
LOOK_ALIKE_TRANSLATION = str.maketrans("OIL", "011")


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_invite_code(typed_code: str) -> str:
    """Ignore case, spaces and hyphens, and read O as 0, and I and L as 1."""
    characters = unicodedata.normalize("NFKC", typed_code).upper()
    return "".join(filter(str.isalnum, characters)).translate(LOOK_ALIKE_TRANSLATION)
