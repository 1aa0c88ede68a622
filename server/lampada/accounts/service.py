import hashlib
import secrets
from datetime import UTC, datetime, timedelta

import anyio
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lampada.accounts.models import Editor, LoginSession

MIN_PASSWORD_LENGTH = 12
SESSION_LIFETIME = timedelta(days=14)

password_hasher = PasswordHasher()
# Each Argon2 computation allocates 64 MiB, so concurrent logins are computed one at a time.
hashing_limiter = anyio.CapacityLimiter(1)


class AccountError(Exception):
    pass


def normalize_username(username: str) -> str:
    return username.strip().casefold()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def hash_new_password(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise AccountError(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    return password_hasher.hash(password)


async def find_editor(database: AsyncSession, username: str) -> Editor | None:
    if not username.isprintable():
        return None
    return await database.scalar(
        select(Editor).where(Editor.username == normalize_username(username))
    )


async def get_editor(database: AsyncSession, username: str) -> Editor:
    editor = await find_editor(database, username)
    if editor is None:
        raise AccountError(f"no editor has the username {username!r}")
    return editor


async def create_editor(database: AsyncSession, username: str, password: str) -> None:
    if not username.strip() or not username.isprintable():
        raise AccountError("username must be non-empty printable text")
    if await find_editor(database, username):
        raise AccountError(f"an editor with the username {username!r} already exists")
    password_hash = hash_new_password(password)
    database.add(Editor(username=normalize_username(username), password_hash=password_hash))


async def reset_password(database: AsyncSession, username: str, password: str) -> None:
    """Sets the editor's password and ends all of the editor's login sessions."""
    editor = await get_editor(database, username)
    editor.password_hash = hash_new_password(password)
    await database.execute(delete(LoginSession).where(LoginSession.editor_id == editor.id))


async def delete_editor(database: AsyncSession, username: str) -> None:
    await database.delete(await get_editor(database, username))


def verify_password(editor: Editor | None, password: str) -> bool:
    if editor is None:
        # Takes as long as a verification, so that timing does not reveal which usernames exist.
        password_hasher.hash(password)
        return False
    try:
        return password_hasher.verify(editor.password_hash, password)
    except VerifyMismatchError:
        return False


async def start_login_session(database: AsyncSession, username: str, password: str) -> str | None:
    """Returns the new session's token, or None if the credentials are wrong."""
    editor = await find_editor(database, username)
    is_valid = await anyio.to_thread.run_sync(
        verify_password, editor, password, limiter=hashing_limiter
    )
    if editor is None or not is_valid:
        return None
    await database.execute(delete(LoginSession).where(LoginSession.expires_at <= func.now()))
    token = secrets.token_urlsafe(32)
    expires_at = datetime.now(UTC) + SESSION_LIFETIME
    database.add(
        LoginSession(token_hash=hash_token(token), editor_id=editor.id, expires_at=expires_at)
    )
    return token


async def renew_login_session(database: AsyncSession, token: str) -> Editor | None:
    """Returns the session's editor, or None if the session has ended.

    Each use restarts SESSION_LIFETIME, so a session does not expire under an open form.
    """
    editor_id = await database.scalar(
        update(LoginSession)
        .where(LoginSession.token_hash == hash_token(token), LoginSession.expires_at > func.now())
        .values(expires_at=func.now() + SESSION_LIFETIME)
        .returning(LoginSession.editor_id)
    )
    return await database.get(Editor, editor_id) if editor_id else None


async def end_login_session(database: AsyncSession, token: str) -> None:
    await database.execute(delete(LoginSession).where(LoginSession.token_hash == hash_token(token)))
