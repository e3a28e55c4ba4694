from tests.support.memories import list_items


async def list_notifications(actor):
    return await list_items(actor, "/notifications")


async def list_memory_counts(actor):
    return [notification["memory_count"] for notification in await list_notifications(actor)]


async def get_unread_count(actor):
    response = await actor.get("/notifications/unread-count")
    return response.raise_for_status().json()["unread_count"]


async def set_preferences(actor, **preferences):
    (await actor.patch("/me", json=preferences)).raise_for_status()


async def set_visibility(actor, memory, visibility):
    response = await actor.patch(f"/memories/{memory['id']}", json={"visibility": visibility})
    response.raise_for_status()


async def like_memory(actor, memory):
    (await actor.put(f"/memories/{memory['id']}/like")).raise_for_status()


async def create_comment(actor, memory, body="Lovely"):
    response = await actor.post(f"/memories/{memory['id']}/comments", json={"body": body})
    return response.raise_for_status().json()


def get_recipient_ids(push_service, event_type):
    return {str(user_id) for user_id, event in push_service.sent_events if event.type == event_type}
