import logging
from email.message import EmailMessage
from typing import Protocol

import aiosmtplib

from lampada.config import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 30
MESSAGE_REFUSALS = (
    aiosmtplib.SMTPSenderRefused,
    aiosmtplib.SMTPRecipientRefused,
    aiosmtplib.SMTPDataError,
)


class DeliveryError(Exception):
    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        # The reason is stored, and PostgreSQL refuses NUL and the surrogates of a non-UTF-8 reply.
        super().__init__(reason.replace("\x00", "?").encode(errors="replace").decode())
        self.is_permanent = is_permanent


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Raises DeliveryError unless the mail server accepted `message`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            refusals_by_recipient, _ = await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                # An explicit True makes STARTTLS mandatory; the default is opportunistic.
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise convert_smtp_error(error) from error
        # Another recipient has the mail, and a retry would send it there again.
        for recipient, refusal in refusals_by_recipient.items():
            logger.warning("MAIL_TO address %s was refused with code %d", recipient, refusal.code)


def convert_smtp_error(error: Exception) -> DeliveryError:
    """Only a 5xx reply to the sender, the recipients or the message is permanent.

    A failed connection, handshake or login is retried whatever its code, so that queued mail
    leaves by itself once the settings are corrected.
    """
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = min(error.recipients, key=lambda refusal: refusal.code)
    if not isinstance(error, aiosmtplib.SMTPResponseException):
        return DeliveryError(str(error), is_permanent=False)
    is_permanent = error.code >= 500 and isinstance(error, MESSAGE_REFUSALS)
    return DeliveryError(f"{error.code} {error.message}", is_permanent=is_permanent)
