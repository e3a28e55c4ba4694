"""The text messages and emails that carry codes."""

from contextlib import suppress

from dandle.auth.codes import CODE_LIFETIME_MINUTES
from dandle.errors import DeliveryError
from dandle.mail import Mailer
from dandle.sms import SmsSender

CODE_LIFETIME_NOTICE = f"It works for {CODE_LIFETIME_MINUTES} minutes."


async def send_sign_in_code(sms_sender: SmsSender, *, phone: str, code: str) -> None:
    await sms_sender.send_sms(
        to=phone, text=f"Your Dandle code is {code}. {CODE_LIFETIME_NOTICE} Keep it to yourself."
    )


async def send_new_credentials_code(sms_sender: SmsSender, *, phone: str, code: str) -> None:
    await sms_sender.send_sms(
        to=phone,
        text=(
            f"Your Dandle code is {code}. It adds an email and a password to your account."
            f" {CODE_LIFETIME_NOTICE} Keep it to yourself."
        ),
    )


async def send_confirmation_code(mailer: Mailer, *, email: str, code: str) -> None:
    await mailer.send_mail(
        to=email,
        subject="Confirm your email address for Dandle",
        text=(
            f"Your Dandle code is {code}.\n\n"
            f"Enter it in the app to confirm this address. {CODE_LIFETIME_NOTICE}\n\n"
            "If you did not ask for it, someone has mistyped their own address.\n"
            "You can ignore this email.\n"
        ),
    )


async def send_password_reset_code(mailer: Mailer, *, email: str, code: str) -> None:
    # The mailer logs a failure. Reporting it to the caller would reveal that the account exists.
    with suppress(DeliveryError):
        await mailer.send_mail(
            to=email,
            subject="Reset your Dandle password",
            text=(
                f"Your Dandle code is {code}.\n\n"
                f"Enter it in the app to choose a new password. {CODE_LIFETIME_NOTICE}\n\n"
                "If you did not ask for it, you can ignore this email.\n"
                "Your password stays as it is.\n"
            ),
        )
