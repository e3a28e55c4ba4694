from tests.support.responses import list_items


async def post_growth_entry(actor, child, **fields):
    defaults = {"measured_on": "2024-09-15", "weight_kg": 8.2}
    return await actor.post(f"/children/{child['id']}/growth-entries", json=defaults | fields)


async def create_growth_entry(actor, child, **fields):
    response = await post_growth_entry(actor, child, **fields)
    return response.raise_for_status().json()


async def list_growth_entries(actor, child):
    return await list_items(actor, f"/children/{child['id']}/growth-entries")
