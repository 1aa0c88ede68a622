import pytest

from tests.admin.browser import list_field_errors

HISTORY_PATH = "articles/edit?pk=history"


async def test_publishes_an_article_with_an_inline_image(editor, fetch_feed):
    image = await editor.upload_image()

    await editor.submit_form(
        HISTORY_PATH, title="Our past", body=f"Text\r\n\r\n![Gate]({image['url']})"
    )

    [article] = (await fetch_feed())["articles"]
    assert article["body"] == f"Text\n\n![Gate]({image['url']})"
    assert article["images"] == [image["url"]]


async def test_deletes_only_the_image_that_was_taken_out(editor):
    kept, removed = await editor.upload_image(), await editor.upload_image()
    await editor.submit_form(
        HISTORY_PATH, title="T", body=f"![]({kept['url']}) ![]({removed['url']})"
    )

    await editor.submit_form(HISTORY_PATH, title="T", body=f"![]({kept['url']})")

    assert (await editor.client.get(kept["url"])).status_code == 200
    assert (await editor.client.get(removed["url"])).status_code == 404


@pytest.mark.parametrize("url", ["https://example.org/a.jpg", "/media/missing.jpg"])
async def test_refuses_an_image_that_was_not_uploaded(editor, url):
    response = await editor.submit_form(HISTORY_PATH, title="T", body=f"![]({url})")

    assert url in list_field_errors(response)[0]


async def test_preview_renders_markdown(editor):
    response = await editor.submit_form("previews/article", body="## Founders")

    assert response.text == "<h2>Founders</h2>\n"


async def test_preview_keeps_a_single_line_break(editor):
    response = await editor.submit_form("previews/article", body="O Lord,\r\nsave Thy people")

    assert response.text == "<p>O Lord,<br>\nsave Thy people</p>\n"


async def test_preview_keeps_indented_text_and_backticks_as_prose(editor):
    response = await editor.submit_form("previews/article", body="    Abbot `Paul`")

    assert response.text == "<p>Abbot `Paul`</p>\n"


async def test_preview_keeps_html_as_text(editor):
    response = await editor.submit_form(
        "previews/article", body="<script>x</script> [a](javascript:x)"
    )

    assert response.text == "<p>&lt;script&gt;x&lt;/script&gt; [a](javascript:x)</p>\n"


async def test_an_article_cannot_be_deleted(editor):
    response = await editor.run_row_action("articles", "delete", "history")

    assert response.status_code == 400


@pytest.mark.parametrize("row_id", ["missing", "\x00"])
async def test_unknown_id_is_not_found(editor, row_id):
    assert (await editor.get_page("articles/edit", pk=row_id)).status_code == 404
