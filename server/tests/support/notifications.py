from tests.support.responses import list_items


async def list_notifications(actor):
    return await list_items(actor, "/notifications")


async def list_memory_counts(actor):
    return [notification["memory_count"] for notification in await list_notifications(actor)]


async def get_unread_count(actor):
    response = await actor.get("/notifications/unread-count")
    return response.raise_for_status().json()["unread_count"]


async def set_preferences(actor, **preferences):
    (await actor.patch("/me", json=preferences)).raise_for_status()


def get_recipient_ids(push_service, event_type):
    return {str(user_id) for user_id, event in push_service.sent_events if event.type == event_type}
