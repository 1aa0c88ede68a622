"""Lists whose rows each hold one uploaded file."""

from starlette.requests import Request

from lampada.admin.content.base import RowSummary
from lampada.admin.content.ordered_list import OrderedListView
from lampada.admin.formatting import format_duration
from lampada.admin.forms.fields import RadioField, SelectField, TextField
from lampada.admin.forms.media_fields import MediaField
from lampada.admin.forms.values import parse_video_title
from lampada.feed.enums import TrackCollection
from lampada.feed.models import PuzzlePhoto, Track, Video
from lampada.media.models import MediaKind

FILE_DELETION_WARNING = "It disappears from the app and its file is erased. This cannot be undone."

COLLECTION_LABELS = {TrackCollection.CHOIR: "Choir", TrackCollection.PRAYER: "Audio prayer book"}

# The keys are the section ids of the prayer book that is bundled in the app.
PRAYER_SECTION_LABELS = {
    "morning": "Morning prayers",
    "evening": "Evening prayers",
    "before-communion": "Before communion",
    "after-communion": "After communion",
    "canon-repentance": "Canon of Repentance",
    "canon-theotokos": "Canon to the Theotokos",
    "canon-guardian-angel": "Canon to the Guardian Angel",
    "akathist-theotokos": "Akathist to the Theotokos",
    "paschal-hours": "Paschal Hours",
    "paschal-canon": "Paschal Canon",
    "departed": "For the departed",
    "occasions": "For every occasion",
}


class VideoView(OrderedListView):
    model_class = Video
    key = "videos"
    menu_label = "Videos"
    icon = "fa-solid fa-film"
    description = "Videos that play inside the app, in this order."
    add_label = "Add a video"
    empty_message = "No videos yet. A video from a phone can be uploaded as it is."
    deletion_warning = FILE_DELETION_WARNING
    fields = (
        MediaField(
            "file_name",
            "Video",
            media_kind=MediaKind.VIDEO,
            required=True,
            help_text="The app plays video files. It cannot play links to YouTube or other sites.",
        ),
        TextField("title", "Title", required=True, parse_text=parse_video_title),
    )

    async def summarize_row(self, request: Request, row: Video) -> RowSummary:
        return RowSummary(row.title, format_duration(row.file.duration_sec), row.file.thumbnail_url)


class TrackView(OrderedListView):
    model_class = Track
    key = "recordings"
    menu_label = "Recordings"
    icon = "fa-solid fa-headphones"
    description = "The choir and the audio prayer book, in the order in which they play."
    add_label = "Add a recording"
    empty_message = "No recordings yet. Add the choir’s singing, or prayers read aloud."
    deletion_warning = FILE_DELETION_WARNING
    group_column_name = "collection"
    fields_default_sort = ("collection", "position")
    fields = (
        MediaField("file_name", "Recording", media_kind=MediaKind.AUDIO, required=True),
        TextField("title", "Title", required=True),
        RadioField(
            "collection",
            "Where it belongs",
            choices=COLLECTION_LABELS,
            default=TrackCollection.CHOIR,
        ),
        SelectField(
            "prayer_section_id",
            "Matching text in the prayer book",
            choices=PRAYER_SECTION_LABELS,
            empty_label="None",
            shown_when=("collection", TrackCollection.PRAYER),
            help_text="People can then follow the text while they listen.",
        ),
    )

    async def summarize_row(self, request: Request, row: Track) -> RowSummary:
        section_label = PRAYER_SECTION_LABELS.get(row.prayer_section_id or "")
        detail = " · ".join(filter(None, [format_duration(row.file.duration_sec), section_label]))
        return RowSummary(row.title, detail, group=COLLECTION_LABELS[row.collection])


class PuzzlePhotoView(OrderedListView):
    model_class = PuzzlePhoto
    key = "puzzle-photos"
    menu_label = "Puzzle photos"
    icon = "fa-solid fa-puzzle-piece"
    description = "Historical photographs of the destroyed church, which people put together."
    add_label = "Add a puzzle photo"
    empty_message = "No puzzle photos yet. Add an old photograph or drawing of the church."
    deletion_warning = FILE_DELETION_WARNING
    fields = (
        MediaField("file_name", "Photo", required=True),
        TextField("title", "Title", required=True),
        TextField(
            "caption",
            "Caption",
            row_count=4,
            max_length=1000,
            help_text="Shown when the puzzle is finished.",
        ),
    )

    async def summarize_row(self, request: Request, row: PuzzlePhoto) -> RowSummary:
        return RowSummary(row.title, row.caption, row.file.thumbnail_url)
