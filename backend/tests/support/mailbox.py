"""An SMTP server that keeps what the app sends."""

import re
import socket
from collections import defaultdict
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class Mailbox:
    def __init__(self):
        self.contents_by_recipient = defaultdict(list)
        self.rejected_recipients = set()
        with socket.create_server(("127.0.0.1", 0)) as probe:
            port = probe.getsockname()[1]
        self.controller = Controller(self, hostname="127.0.0.1", port=port)
        self.url = f"smtp+insecure://127.0.0.1:{port}"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd hook)
        if self.rejected_recipients.intersection(envelope.rcpt_tos):
            return "450 mailbox unavailable"
        for recipient in envelope.rcpt_tos:
            self.contents_by_recipient[recipient].append(envelope.content)
        return "250 OK"

    def list_messages(self, recipient):
        contents = self.contents_by_recipient[recipient]
        return [message_from_bytes(content, policy=policy.default) for content in contents]

    def get_link_token(self, recipient):
        text = self.list_messages(recipient)[-1].get_body("plain").get_content()
        return re.search(r"token=(\S+)", text)[1]
