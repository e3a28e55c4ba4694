import io
import json
from html.parser import HTMLParser
from zipfile import ZipFile


async def create_export_url(actor, child):
    return (await actor.post(f"/children/{child['id']}/export")).raise_for_status().json()["url"]


async def download_archive(actor, child):
    response = await actor.get(await create_export_url(actor, child))
    return ZipFile(io.BytesIO(response.raise_for_status().content))


def read_album(archive):
    return json.loads(archive.read("album.json"))


def list_media_paths(archive):
    return [path for path in archive.namelist() if path.startswith("media/")]


class ExportPage(HTMLParser):
    """The text, tag names, element ids and URLs of an archive's index.html."""

    def __init__(self, archive):
        super().__init__()
        self.text = ""
        self.tag_names = set()
        self.element_ids = set()
        self.file_urls = set()
        self.fragment_ids = set()
        self.feed(archive.read("index.html").decode())

    def handle_data(self, data):
        self.text += data

    def handle_starttag(self, tag, attrs):
        self.tag_names.add(tag)
        for name, value in attrs:
            if name == "id":
                self.element_ids.add(value)
            elif name == "href" and value.startswith("#"):
                self.fragment_ids.add(value.removeprefix("#"))
            elif name in ("href", "src", "poster"):
                self.file_urls.add(value)
