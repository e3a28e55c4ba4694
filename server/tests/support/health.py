async def post_growth_entry(actor, child, **fields):
    defaults = {"measured_on": "2024-09-15", "weight_kg": 8.2}
    return await actor.post(f"/children/{child['id']}/growth-entries", json=defaults | fields)


async def create_growth_entry(actor, child, **fields):
    response = await post_growth_entry(actor, child, **fields)
    return response.raise_for_status().json()


async def list_growth_entries(actor, child):
    response = await actor.get(f"/children/{child['id']}/growth-entries")
    return response.raise_for_status().json()["items"]


async def post_vaccine_dose(actor, child, **fields):
    defaults = {"name": "Flu", "due_on": "2025-03-29", "remind_days_before": 1}
    return await actor.post(f"/children/{child['id']}/vaccine-doses", json=defaults | fields)


async def create_vaccine_dose(actor, child, **fields):
    response = await post_vaccine_dose(actor, child, **fields)
    return response.raise_for_status().json()


async def list_vaccine_doses(actor, child):
    response = await actor.get(f"/children/{child['id']}/vaccine-doses")
    return response.raise_for_status().json()["items"]


def get_field_messages(response):
    assert response.status_code == 422
    return {error["loc"][-1]: error["msg"] for error in response.json()["detail"]}
