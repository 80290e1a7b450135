"""An SMTP server that prints the link of each mail and keeps the mail in a Maildir."""

import os
import re
import threading
from email.message import Message
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox


class PrintingMailbox(Mailbox):
    def handle_message(self, message: Message) -> None:
        super().handle_message(message)
        text_part = next(part for part in message.walk() if part.get_content_type() == "text/plain")
        for url in re.findall(r"http\S+", text_part.get_payload(decode=True).decode()):
            print(f"{message['To']}: {url}")


if __name__ == "__main__":
    smtp_url = urlsplit(os.environ["SMTP_URL"])
    mailbox = PrintingMailbox(os.environ["MAIL_DIRECTORY"])
    Controller(mailbox, hostname=smtp_url.hostname, port=smtp_url.port, ready_timeout=60).start()
    threading.Event().wait()
