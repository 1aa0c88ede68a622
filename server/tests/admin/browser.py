import html
import re

from tests.media_builders import build_image

USERNAME = "anna"
PASSWORD = "a long enough password"


class AdminBrowser:
    """Sends what the site's pages and scripts send. Paths are relative to /admin/."""

    def __init__(self, client):
        self.client = client

    @property
    def csrf_token(self):
        return self.client.cookies["starlette_admin_csrftoken"]

    async def get_page(self, path, **query):
        return await self.client.get(f"/admin/{path}", params=query or None)

    async def submit_form(self, path, **form):
        return await self.client.post(f"/admin/{path}", data={"csrftoken": self.csrf_token, **form})

    async def log_in(self, username=USERNAME, password=PASSWORD):
        return await self.submit_form("login", username=username, password=password)

    async def run_row_action(self, view_key, action_name, row_id):
        return await self.submit_form(f"_api/{view_key}/row-action?name={action_name}&pk={row_id}")

    async def upload_file(self, kind, file_name, content, **headers):
        return await self.client.post(
            f"/admin/uploads/{kind}",
            params={"name": file_name},
            content=content,
            headers={"X-CSRFToken": self.csrf_token, **headers},
        )

    async def upload_image(self):
        return (await self.upload_file("image", "photo.jpg", build_image())).json()


def list_field_errors(response):
    errors = re.findall(r'<p class="field-error"><i[^>]*></i> (.*?)</p>', response.text)
    return [html.unescape(error) for error in errors]


def get_input_value(response, input_name):
    return html.unescape(re.search(rf'name="{input_name}" value="([^"]*)"', response.text)[1])
