from tests.support.image_files import build_jpeg


async def create_child(actor, **fields):
    defaults = {"name": "Mia", "birth_date": "2024-01-15", "sex": "girl"}
    response = await actor.post("/children", json=defaults | fields)
    return response.raise_for_status().json()


async def put_child_photo(actor, child, content=None):
    files = {"file": ("photo.jpg", content or build_jpeg())}
    return await actor.put(f"/children/{child['id']}/photo", files=files)


async def delete_child(actor, child, confirmation_name="Mia"):
    query = {"confirmation_name": confirmation_name}
    return await actor.delete(f"/children/{child['id']}", params=query)
