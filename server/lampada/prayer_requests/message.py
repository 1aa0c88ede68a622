import textwrap
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from lampada.config import Settings
from lampada.prayer_requests.models import KIND_HEADINGS, PrayerRequest


def build_message(request: PrayerRequest, settings: Settings) -> EmailMessage:
    """Builds the plain-text mail. Text from the user appears in the body and in no header."""
    _, sender_address = parseaddr(settings.mail_from)
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = settings.mail_to
    message["Subject"] = f"Prayer request {request.id}: for {request.kind}"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    # The default 8bit encoding corrupts non-ASCII names on servers without 8BITMIME.
    message.set_content(format_body(request, settings), cte="base64")
    return message


def format_body(request: PrayerRequest, settings: Settings) -> str:
    received_at = request.received_at.astimezone(settings.time_zone)
    lines = [
        f"{KIND_HEADINGS[request.kind]}:",
        "",
        *(f"{number}. {name}" for number, name in enumerate(request.names, start=1)),
        "",
        f"Service: {request.service_type}",
        f"Received: {received_at.day} {received_at:%B %Y, %H:%M %Z}",
    ]
    if request.note:
        # Quoted, so that a line of the note cannot be mistaken for a name or a field.
        lines += ["", "Note:", textwrap.indent(request.note, "> ")]
    return "\n".join(lines)
