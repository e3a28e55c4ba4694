from tests.support.image_files import build_jpeg
from tests.support.responses import list_items


def build_answer_path(child, question_id="arrival-name"):
    return f"/children/{child['id']}/record-answers/{question_id}"


async def put_answer(actor, child, text="From a song.", **query):
    return await actor.put(build_answer_path(child), json={"text": text}, params=query)


async def create_answer(actor, child, text="From a song."):
    response = await put_answer(actor, child, text)
    return response.raise_for_status().json()


async def put_answer_photo(actor, child, content=None, **query):
    files = {"file": ("photo.jpg", content or build_jpeg())}
    return await actor.put(f"{build_answer_path(child)}/photo", files=files, params=query)


async def list_answers(actor, child):
    return await list_items(actor, f"/children/{child['id']}/record-answers")
