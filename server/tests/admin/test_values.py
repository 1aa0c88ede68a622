import pytest

from lampada.admin.forms import values


@pytest.mark.parametrize(
    ("parse_text", "text", "expected_value"),
    [
        (values.parse_iban, "gb82 west 1234 5698 7654 32", "GB82WEST12345698765432"),
        (values.parse_iban, "IBAN: GB82\u00a0WEST-12345698765432\u200b", "GB82WEST12345698765432"),
        (values.parse_bic, "deut de ff", "DEUTDEFF"),
        (values.parse_bic, "BIC ETHNGRAA", "ETHNGRAA"),
        (values.parse_bic, "Swift/BIC code: ETHNGRAA", "ETHNGRAA"),
        (values.parse_bic, "BICS FR PP", "BICSFRPP"),
        (values.parse_payment_url, "HTTPS://example.org/give", "https://example.org/give"),
        (values.parse_payment_url, "example.org/give", "https://example.org/give"),
        (values.parse_web_url, "http://example.org:8080", "http://example.org:8080/"),
        (values.parse_email_address, "mailto:office@Example.org", "office@example.org"),
        (values.parse_phone_number, "\u202a+1 (202) 555\u20110142\u202c", "+1 (202) 555-0142"),
    ],
)
def test_accepts_a_value_as_people_type_it(parse_text, text, expected_value):
    assert parse_text(text) == expected_value


@pytest.mark.parametrize(
    ("parse_text", "text", "expected_message"),
    [
        (values.parse_iban, "GB82 WEST 1234 5698 7654 33", "does not pass its check"),
        (values.parse_iban, "счёт 40703", "not an IBAN"),
        (values.parse_bic, "DEUT", "8 or 11"),
        (values.parse_payment_url, "http://example.org/give", "must start with https"),
        (values.parse_payment_url, "javascript:alert(1)", "not a web address"),
        (values.parse_payment_url, "https://example.org@example.com", "not a web address"),
        (values.parse_web_url, "our website", "not a web address"),
        (values.parse_email_address, "office@", "should look like"),
        (values.parse_phone_number, "ask at the gate", "has digits"),
        (values.parse_video_title, "youtu.be/abcdef", "Upload the video file"),
    ],
)
def test_explains_a_refused_value(parse_text, text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_text(text)
