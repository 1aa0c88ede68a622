from markdown_it import MarkdownIt

# The same dialect as the app's renderer. Raw HTML is escaped.
parser = MarkdownIt("js-default", {"typographer": True, "breaks": True})
parser.disable(["code", "fence", "backticks"])


def list_image_urls(body: str) -> list[str]:
    """Returns the distinct URLs of the images in the Markdown `body`, in order of appearance."""
    urls = (
        str(token.attrs["src"])
        for block in parser.parse(body)
        for token in block.children or []
        if token.type == "image"
    )
    return list(dict.fromkeys(urls))


def render_html(body: str) -> str:
    return str(parser.render(body))
