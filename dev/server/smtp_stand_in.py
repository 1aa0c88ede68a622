"""An SMTP server on loopback that prints and saves each mail instead of delivering it."""

import time
from email import message_from_bytes, policy
from pathlib import Path

import click
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class SavingHandler:
    def __init__(self, mail_directory: Path) -> None:
        self._mail_directory = mail_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        self._save_mail(envelope.original_content or b"")
        return "250 OK"

    def _save_mail(self, content: bytes) -> None:
        """Saves the mail as received (.eml) and decoded (.txt)."""
        message = message_from_bytes(content, policy=policy.default)
        headers = [f"{name}: {message[name]}" for name in ("From", "To", "Subject")]
        decoded_text = "\n".join([*headers, "", *message.get_content().splitlines(), ""])
        path = self._mail_directory / f"{time.time_ns()}.eml"
        path.write_bytes(content)
        # Renamed into place, so that a reader polling the directory never sees a partial file.
        temporary_path = path.with_suffix(".tmp")
        temporary_path.write_text(decoded_text, encoding="utf-8")
        temporary_path.rename(path.with_suffix(".txt"))
        click.echo(f"Mail saved as {path}\n{decoded_text}")


def start_smtp_stand_in(port: int, mail_directory: Path) -> Controller:
    mail_directory.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        SavingHandler(mail_directory), hostname="127.0.0.1", port=port, server_hostname="localhost"
    )
    controller.start()
    return controller
