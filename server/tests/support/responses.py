def get_error(response):
    """Return the status and the code of an error response."""
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    """Return the error of each field in a 422 response."""
    assert response.status_code == 422, response.text
    return {error["loc"][-1]: error for error in response.json()["detail"]}


def get_field_error_types(response):
    return {field: error["type"] for field, error in get_field_errors(response).items()}


def get_field_messages(response):
    return {field: error["msg"] for field, error in get_field_errors(response).items()}


def get_item_values(response, field_name):
    return [item[field_name] for item in response.raise_for_status().json()["items"]]


def get_sorted_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def list_items(actor, path, **query):
    return (await actor.get(path, params=query)).raise_for_status().json()["items"]


def get_ids(items):
    return [item["id"] for item in items]
