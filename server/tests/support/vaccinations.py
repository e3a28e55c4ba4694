from tests.support.responses import list_items


async def post_vaccine_dose(actor, child, **fields):
    defaults = {"name": "Flu", "due_on": "2025-03-29", "remind_days_before": 1}
    return await actor.post(f"/children/{child['id']}/vaccine-doses", json=defaults | fields)


async def create_vaccine_dose(actor, child, **fields):
    response = await post_vaccine_dose(actor, child, **fields)
    return response.raise_for_status().json()


async def list_vaccine_doses(actor, child):
    return await list_items(actor, f"/children/{child['id']}/vaccine-doses")
