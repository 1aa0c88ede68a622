from starlette.requests import Request

from lampada.admin.content.base import ContentView, RowSummary
from lampada.admin.context import get_settings
from lampada.admin.formatting import format_count, format_date
from lampada.admin.forms.fields import TextField
from lampada.admin.forms.media_fields import MarkdownField
from lampada.feed.enums import ArticleSection
from lampada.feed.markdown import list_image_urls
from lampada.feed.models import Article

SECTION_LABELS = {
    ArticleSection.HISTORY: "History",
    ArticleSection.DESTROYED_CHURCH: "Destroyed church",
    ArticleSection.MIRACLES: "Miracles and healings",
    ArticleSection.HOLY_OBJECTS: "Holy objects",
}


class ArticleView(ContentView):
    model_class = Article
    key = "articles"
    menu_label = "Articles"
    icon = "fa-solid fa-book-open"
    description = "The four articles about the monastery. One without text is hidden in the app."
    fields_default_sort = ("position",)
    fields = (
        TextField("title", "Title", required=True),
        MarkdownField(
            "body",
            "Text",
            help_text="Leave an empty line between paragraphs. To format words, select them first.",
        ),
    )

    async def summarize_row(self, request: Request, row: Article) -> RowSummary:
        section_label = SECTION_LABELS[row.section]
        if not row.body:
            return RowSummary(row.title, "Not written yet", group=section_label)
        changed_on = format_date(row.updated_at.astimezone(get_settings(request).time_zone))
        detail = f"{format_count(len(row.body.split()), 'word')} · changed on {changed_on}"
        return RowSummary(
            row.title, detail, next(iter(list_image_urls(row.body)), None), section_label
        )
