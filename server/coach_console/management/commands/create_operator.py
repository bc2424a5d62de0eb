from base64 import b32encode
from getpass import getpass
from io import StringIO
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email
from django.db import transaction
from qrcode import QRCode

from accounts.models import User
from accounts.rules import normalize_email
from coach_console.services.operations import enrol_operator


class Command(BaseCommand):
    help = "Create an operator and enrol an authenticator app as their second factor."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument(
            "--reset", action="store_true", help="Replace an operator's password and second factor."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        email = normalize_email(options["email"])
        try:
            check_email(email, is_reset=options["reset"])
            password = read_password()
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        with transaction.atomic():
            device = enrol_operator(email=email, password=password)
            self.stdout.write(render_qr_code(device.config_url))
            self.stdout.write("Scan this with an authenticator app, or enter this key in it:")
            self.stdout.write(b32encode(device.bin_key).decode())
            if not device.verify_token("".join(input("Code from the app: ").split())):
                raise CommandError("The code is incorrect. Nothing was saved.")
        self.stdout.write(self.style.SUCCESS(f"{email} can sign in at /admin/ with the next code."))


def check_email(email: str, *, is_reset: bool) -> None:
    validate_email(email)
    user = User.objects.filter(email=email).first()
    if user and not user.is_staff:
        raise CommandError(f"{email} belongs to a {user.role}. Use another address.")
    if user and not is_reset:
        raise CommandError(f"{email} is already an operator. Pass --reset to enrol them again.")
    if is_reset and not user:
        raise CommandError(f"--reset requires an existing operator, got {email}.")


def read_password() -> str:
    password = getpass("Password: ")
    validate_password(password)
    if getpass("Password again: ") != password:
        raise CommandError("The two passwords differ.")
    return password


def render_qr_code(url: str) -> str:
    qr_code = QRCode()
    qr_code.add_data(url)
    output = StringIO()
    qr_code.print_ascii(out=output, invert=True)
    return output.getvalue()
