import pytest

from tests.support.notifications import get_recipient_ids
from tests.support.record_book import build_answer_path, create_answer, list_answers, put_answer
from tests.support.responses import get_field_errors


async def test_co_parent_reads_the_saved_text_and_date(parent, co_parent, child):
    payload = {"text": "  From a song.\n", "answered_on": "2024-01-16"}
    await parent.put(build_answer_path(child), json=payload)

    [answer] = await list_answers(co_parent, child)

    assert (answer["text"], answer["answered_on"]) == ("From a song.", "2024-01-16")


async def test_answers_are_listed_in_question_order(parent, child):
    await create_answer(parent, child)
    await parent.put(build_answer_path(child, "pregnancy-news"), json={"text": "By phone."})

    answers = await list_answers(parent, child)

    assert [answer["question_id"] for answer in answers] == ["pregnancy-news", "arrival-name"]


async def test_date_alone_is_an_answer(parent, child):
    payload = {"answered_on": "2024-08-02"}

    response = await parent.put(build_answer_path(child), json=payload)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "changes", [{"text": "Edited"}, {"answered_on": "2024-08-02"}, {"answered_on": None}]
)
async def test_update_keeps_omitted_fields(parent, child, changes):
    original_fields = {"text": "From a song.", "answered_on": "2024-01-16"}
    await parent.put(build_answer_path(child), json=original_fields)

    response = await parent.put(build_answer_path(child), json=changes)

    assert response.json().items() >= (original_fields | changes).items()


async def test_length_is_counted_in_code_points(parent, child):
    answer = await create_answer(parent, child, "🍼" * 2000)

    assert answer["text"] == "🍼" * 2000


@pytest.mark.parametrize("text", [" \n", "a" * 2001, "a\x00"], ids=["blank", "long", "nul"])
async def test_invalid_text_is_refused(parent, child, text):
    response = await put_answer(parent, child, text)

    assert list(get_field_errors(response)) == ["text"]


async def test_unknown_question_is_refused(parent, child):
    response = await parent.put(build_answer_path(child, "unknown"), json={"text": "Hello"})

    assert response.status_code == 403


async def test_deleted_answer_is_not_listed(parent, child):
    await create_answer(parent, child)

    await parent.delete(build_answer_path(child))

    assert await list_answers(parent, child) == []


async def test_deletion_can_be_repeated(parent, child):
    await create_answer(parent, child)
    await parent.delete(build_answer_path(child))

    response = await parent.delete(build_answer_path(child))

    assert response.status_code == 204


async def test_answer_outlasts_the_account_of_its_author(parent, co_parent, child):
    await create_answer(co_parent, child)

    await co_parent.delete("/me")

    [answer] = await list_answers(parent, child)
    assert (answer["text"], answer["updated_by_name"]) == ("From a song.", None)


async def test_follower_cannot_list_answers(family, child):
    response = await family.get(f"/children/{child['id']}/record-answers")

    assert response.status_code == 403


async def test_follower_with_can_add_cannot_answer(create_member, child):
    follower = await create_member("Nan", role="family", can_add=True)

    response = await put_answer(follower, child)

    assert response.status_code == 403


async def test_change_is_published_to_parents_only(parent, co_parent, family, child, push_service):
    await create_answer(parent, child)

    assert get_recipient_ids(push_service, "record_answer") == {parent.id, co_parent.id}
