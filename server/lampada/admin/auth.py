import math

from limits import RateLimitItemPerHour, RateLimitItemPerMinute
from starlette.requests import Request
from starlette_admin.auth import AdminUser, AuthProvider
from starlette_admin.exceptions import LoginFailed

from lampada.accounts import service as accounts
from lampada.admin.context import get_database, get_session_factory
from lampada.admin.formatting import format_count
from lampada.errors import RateLimitExceededError
from lampada.rate_limit import RateLimiter, get_client_address

TOKEN_KEY = "token"
ATTEMPTS_PER_ADDRESS = RateLimitItemPerMinute(10, multiples=15)
# Higher than one address can reach, so that a single client cannot lock an editor out.
ATTEMPTS_PER_USERNAME = RateLimitItemPerHour(100)


class EditorAuthProvider(AuthProvider):
    def __init__(self) -> None:
        super().__init__(allow_routes=["font"])
        self._address_limiter = RateLimiter(ATTEMPTS_PER_ADDRESS)
        self._username_limiter = RateLimiter(ATTEMPTS_PER_USERNAME)

    async def login(
        self, username: str, password: str, remember_me: bool, request: Request
    ) -> None:
        address = get_client_address(request)
        try:
            self._address_limiter.record_event(address)
            self._username_limiter.record_event(accounts.normalize_username(username)[:100])
        except RateLimitExceededError as error:
            delay = format_count(math.ceil(error.retry_after_seconds / 60), "minute")
            raise LoginFailed(f"Too many attempts. Try again in {delay}.") from None
        token = await accounts.start_login_session(get_database(request), username, password)
        if token is None:
            raise LoginFailed("The user name or the password is wrong.")
        self._address_limiter.clear_events(address)
        request.session[TOKEN_KEY] = token

    async def logout(self, request: Request) -> None:
        await accounts.end_login_session(get_database(request), request.session.pop(TOKEN_KEY))

    async def authenticate(self, request: Request) -> AdminUser | None:
        token = request.session.get(TOKEN_KEY)
        if token is None or request.url.path.startswith(
            request.url_for("admin:static", path="/").path
        ):
            return None
        # A session of its own: the request's would hold a connection throughout a long upload.
        async with get_session_factory(request).begin() as database:
            editor = await accounts.renew_login_session(database, token)
        if editor is None:
            return None
        # Writing to the session renews its cookie too.
        request.session[TOKEN_KEY] = token
        return AdminUser(username=editor.username)
