async def post_invite(parent, child, **fields):
    return await parent.post("/invites", json={"child_id": child["id"], "role": "family"} | fields)


async def create_invite_code(parent, child, role="family", **fields):
    response = await post_invite(parent, child, role=role, **fields)
    return response.raise_for_status().json()["code"]


async def accept_invite(actor, code):
    return await actor.post(f"/invites/{code}/accept")
