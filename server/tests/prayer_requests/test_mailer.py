import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller

from lampada.prayer_requests.mailer import DeliveryError, SmtpMailer
from lampada.prayer_requests.message import build_message
from lampada.prayer_requests.models import PrayerRequest
from lampada.prayer_requests.outbox import Outbox
from tests.builders import build_prayer_request, insert_rows, list_rows

UNKNOWN_RECIPIENT = "unknown@example.org"


class ScriptedHandler:
    def __init__(self, recipient_reply, data_reply):
        self.recipient_reply = recipient_reply
        self.data_reply = data_reply
        self.envelopes = []

    async def handle_RCPT(self, server, session, envelope, address, options):
        if address == UNKNOWN_RECIPIENT:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        self.envelopes.append(envelope)
        return self.data_reply


@pytest.fixture
def start_smtp_server(unused_port):
    controllers = []

    def start_server(recipient_reply="250 OK", data_reply="250 OK", **options):
        handler = ScriptedHandler(recipient_reply, data_reply)
        controller = Controller(handler, hostname="127.0.0.1", port=unused_port, **options)
        controller.start()
        controllers.append(controller)
        return handler

    yield start_server
    for controller in controllers:
        controller.stop()


@pytest.fixture
def send_mail(settings, unused_port):
    async def send_with_settings(**overrides):
        mail_settings = settings.model_copy(update={"smtp_port": unused_port, **overrides})
        message = build_message(build_prayer_request(), mail_settings)
        await SmtpMailer(mail_settings).send_message(message)

    return send_with_settings


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def _trust_certificate_authority(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.mark.usefixtures("_trust_certificate_authority")
async def test_delivers_over_starttls_by_default(start_smtp_server, send_mail, tls_context):
    handler = start_smtp_server(tls_context=tls_context, require_starttls=True)

    await send_mail()

    assert handler.envelopes[0].rcpt_tos == ["requests@example.org"]


@pytest.mark.usefixtures("_trust_certificate_authority")
async def test_delivers_over_implicit_tls(start_smtp_server, send_mail, tls_context):
    handler = start_smtp_server(ssl_context=tls_context)

    await send_mail(smtp_security="tls")

    assert len(handler.envelopes) == 1


async def test_refuses_an_untrusted_certificate(start_smtp_server, send_mail, tls_context):
    start_smtp_server(tls_context=tls_context)

    with pytest.raises(DeliveryError, match="certificate verify failed"):
        await send_mail()


async def test_refuses_a_server_without_starttls(start_smtp_server, send_mail):
    start_smtp_server()

    with pytest.raises(DeliveryError, match="STARTTLS"):
        await send_mail()


async def test_refused_connection_is_temporary(send_mail):
    with pytest.raises(DeliveryError) as raised:
        await send_mail()

    assert not raised.value.is_permanent


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(("reply", "is_permanent"), [("451 Later", False), ("550 Never", True)])
async def test_only_a_5xx_reply_is_permanent(
    start_smtp_server, send_mail, reply_name, reply, is_permanent
):
    start_smtp_server(**{reply_name: reply})

    with pytest.raises(DeliveryError) as raised:
        await send_mail(smtp_security="none")

    assert raised.value.is_permanent is is_permanent


async def test_logs_a_refused_recipient_when_another_accepts(start_smtp_server, send_mail, caplog):
    start_smtp_server()

    await send_mail(smtp_security="none", mail_to=f"requests@example.org, {UNKNOWN_RECIPIENT}")

    assert f"{UNKNOWN_RECIPIENT} was refused with code 550" in caplog.text


async def test_records_a_refusal_that_is_not_utf8(
    start_smtp_server, unused_port, app, database, settings
):
    start_smtp_server(data_reply="550 Нет".encode("cp1251"))
    settings.smtp_port, settings.smtp_security = unused_port, "none"
    await insert_rows(database, build_prayer_request())

    await Outbox(app.state.session_factory, SmtpMailer(settings), settings).deliver_due_requests()

    assert (await list_rows(database, PrayerRequest))[0].last_error == "550 ???"
