"""Each parse function takes trimmed, non-empty text and returns the value to store."""

import re
import unicodedata

from email_validator import EmailNotValidError, validate_email
from pydantic import HttpUrl, ValidationError
from stdnum import bic, iban
from stdnum.exceptions import InvalidChecksum
from stdnum.exceptions import ValidationError as NumberValidationError

IBAN_LABEL = re.compile(r"^IBAN\s*:?")
# A separator is required, because a BIC can itself start with these letters.
BIC_LABEL = re.compile(r"^((BIC|SWIFT|CODE)[\s:/-]+)+")
URL_SCHEME = re.compile(r"[a-z][a-z0-9+-]*:(?!\d)", re.IGNORECASE)
VIDEO_SITE_LINK = re.compile(
    r"https?://|\b(youtube\.com|youtu\.be|vimeo\.com|rutube\.ru|vk\.com|facebook\.com)/",
    re.IGNORECASE,
)
VIDEO_LINK_MESSAGE = (
    "A link to a video site such as YouTube cannot be played in the app. Upload the video file "
    "itself (MP4 or MOV), or add the link under “Contacts and schedule”."
)


def remove_invisible_characters(text: str) -> str:
    """Removes the direction marks and zero-width spaces that come along with copied text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def compact_bank_code(text: str, label_pattern: re.Pattern[str]) -> str:
    code = label_pattern.sub("", remove_invisible_characters(text).strip().upper())
    return re.sub(r"[\s-]", "", code)


def parse_iban(text: str) -> str:
    try:
        # National checks also look the bank up in a bundled list, which goes out of date.
        return iban.validate(compact_bank_code(text, IBAN_LABEL), check_country=False)
    except InvalidChecksum:
        raise ValueError(
            "This IBAN does not pass its check, so a character is probably wrong or missing. "
            "Compare it with a bank statement."
        ) from None
    except NumberValidationError:
        raise ValueError(
            "This is not an IBAN. It starts with two letters and two digits, such as GB82 WEST…"
        ) from None


def parse_bic(text: str) -> str:
    try:
        return bic.validate(compact_bank_code(text, BIC_LABEL))
    except NumberValidationError:
        raise ValueError("A BIC (SWIFT code) has 8 or 11 letters and digits.") from None


def parse_web_url(text: str) -> str:
    text = remove_invisible_characters(text)
    message = "This is not a web address. It should look like https://example.org/page."
    try:
        url = HttpUrl(text if URL_SCHEME.match(text) else f"https://{text}")
    except ValidationError:
        raise ValueError(message) from None
    if "." not in (url.host or "") or url.username or url.password:
        raise ValueError(message)
    return str(url)


def parse_payment_url(text: str) -> str:
    url = parse_web_url(text)
    if not url.startswith("https://"):
        raise ValueError("The payment page must start with https://, so that gifts travel safely.")
    return url


def parse_email_address(text: str) -> str:
    address = remove_invisible_characters(text).removeprefix("mailto:")
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError:
        raise ValueError("An e-mail address should look like office@example.org.") from None


def parse_phone_number(text: str) -> str:
    number = re.sub(r"[\u2010-\u2015]", "-", " ".join(remove_invisible_characters(text).split()))
    if not re.fullmatch(r"\(?\+?[0-9 ()./-]+", number) or len(re.findall(r"\d", number)) < 3:
        raise ValueError("A phone number has digits and no words, such as +1 202 555 0142.")
    return number


def parse_video_title(text: str) -> str:
    if VIDEO_SITE_LINK.search(text):
        raise ValueError(VIDEO_LINK_MESSAGE)
    return text
