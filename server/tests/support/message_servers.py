"""A real SMTP server and a real HTTP SMS gateway, on loopback ports."""

import asyncio
import json
from contextlib import asynccontextmanager, contextmanager
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from aiosmtpd.smtp import SMTP, AuthResult

from dev.fake_mailer import SentMail
from dev.fake_sms import SentSms


class SmtpInbox:
    def __init__(self):
        self.url = None
        self.reply = "250 OK"
        self.messages = []
        self.sender_addresses = []
        self.credentials = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        [recipient] = envelope.rcpt_tos
        self.messages.append(SentMail(recipient, message["Subject"], message.get_content().strip()))
        self.sender_addresses.append(envelope.mail_from)
        return self.reply

    def record_credentials(self, server, session, envelope, mechanism, credentials):
        self.credentials.append((credentials.login.decode(), credentials.password.decode()))
        return AuthResult(success=True)


@asynccontextmanager
async def run_smtp_server():
    """The server has no TLS, and accepts credentials without it."""
    inbox = SmtpInbox()

    def create_protocol():
        return SMTP(
            inbox,
            hostname="localhost",
            authenticator=inbox.record_credentials,
            auth_require_tls=False,
        )

    loop = asyncio.get_running_loop()
    async with await loop.create_server(create_protocol, "127.0.0.1", 0) as server:
        inbox.url = f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        yield inbox


class SmsGatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.messages.append(SentSms(**body))
        self.send_response_only(self.server.status_code)
        self.end_headers()


class SmsGateway(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmsGatewayHandler)
        self.api_key = "gateway-api-key"
        self.url = f"http://127.0.0.1:{self.server_port}/send?key={self.api_key}"
        self.status_code = 204
        self.messages = []


@contextmanager
def run_sms_gateway():
    with SmsGateway() as gateway:
        Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
