from lampada.admin.content.base import SingletonView
from lampada.admin.forms import values
from lampada.admin.forms.fields import RadioField, TextField
from lampada.admin.forms.media_fields import MediaField
from lampada.admin.forms.row_fields import RowsField, ScheduleField, TextListField
from lampada.feed.enums import CalendarStyle
from lampada.feed.models import Contacts, DonationDetails, Monastery


class MonasteryView(SingletonView):
    model_class = Monastery
    key = "monastery"
    menu_label = "Name and calendar"
    icon = "fa-solid fa-church"
    description = "What people see first when they open the app."
    fields = (
        TextField("name", "Name of the monastery", required=True),
        MediaField(
            "image_name",
            "Picture",
            help_text="A wide photo works best. Without one, the app shows its own drawing.",
        ),
        RadioField(
            "calendar_style",
            "Calendar",
            choices={
                CalendarStyle.JULIAN: "Old (Julian): Nativity on 7 January",
                CalendarStyle.REVISED_JULIAN: "New (Revised Julian): Nativity on 25 December",
            },
            help_text="This sets the dates of all fixed feasts and fasts in the app.",
        ),
    )


class ContactsView(SingletonView):
    model_class = Contacts
    key = "contacts"
    menu_label = "Contacts and schedule"
    icon = "fa-solid fa-location-dot"
    description = "How to reach the monastery, and when the services are."
    fields = (
        TextListField(
            "addresses",
            "Addresses",
            columns=[TextField("address", "Address", max_length=300)],
            add_label="Add an address",
            help_text="Write the full address, so that a map can find it.",
        ),
        TextListField(
            "phones",
            "Phones",
            columns=[
                TextField(
                    "number", "Phone number", input_mode="tel", parse_text=values.parse_phone_number
                )
            ],
            add_label="Add a phone",
            help_text="Start with the country code, such as +1.",
        ),
        TextListField(
            "emails",
            "E-mail addresses",
            columns=[
                TextField(
                    "address",
                    "E-mail address",
                    input_mode="email",
                    parse_text=values.parse_email_address,
                )
            ],
            add_label="Add an e-mail address",
        ),
        RowsField(
            "links",
            "Website and channels",
            columns=[
                TextField("label", "Name", required=True, placeholder="Website"),
                TextField(
                    "url",
                    "Web address",
                    required=True,
                    max_length=2000,
                    input_mode="url",
                    placeholder="https://example.org",
                    parse_text=values.parse_web_url,
                ),
            ],
            add_label="Add a link",
        ),
        ScheduleField(
            "schedule",
            "Schedule of services",
            columns=[
                TextField(
                    "service",
                    "Service",
                    required=True,
                    max_length=300,
                    placeholder="Divine Liturgy",
                ),
                TextField("days", "Days", placeholder="Sundays"),
                TextField("time", "Time", placeholder="09:00"),
            ],
            add_label="Add a service",
            help_text="For a remark, write it under “Service” and leave the days and time empty.",
        ),
    )


class DonationView(SingletonView):
    model_class = DonationDetails
    key = "donations"
    menu_label = "Donations"
    icon = "fa-solid fa-hand-holding-heart"
    description = "How people can support the monastery. The app shows only what you fill in."
    fields = (
        TextField("text", "What gifts are used for", row_count=4, max_length=2000),
        TextField(
            "pay_url",
            "Payment page",
            max_length=2000,
            input_mode="url",
            parse_text=values.parse_payment_url,
            help_text="The “Give online” button opens this page. It must start with https://.",
        ),
        TextField("recipient", "Account holder"),
        TextField(
            "iban",
            "IBAN",
            parse_text=values.parse_iban,
            help_text="Type it with or without spaces. It is checked for typing mistakes.",
        ),
        TextField("bank_name", "Bank"),
        TextField("bic", "BIC (SWIFT code)", parse_text=values.parse_bic),
        TextField(
            "reference",
            "Payment reference",
            max_length=140,
            help_text="What people should write on their transfer, such as “Donation”.",
        ),
    )
