async def create_invite_code(parent, child, role="family"):
    response = await parent.post("/invites", json={"child_id": child["id"], "role": role})
    return response.raise_for_status().json()["code"]


async def accept_invite(actor, code):
    return await actor.post(f"/invites/{code}/accept")
