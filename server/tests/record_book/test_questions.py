from itertools import groupby
from pathlib import Path

import pytest

RELEASED_QUESTION_IDS = Path(__file__).with_name("released_question_ids.txt").read_text().split()


@pytest.fixture
async def questions(parent):
    response = await parent.get("/record-questions")
    return response.json()["items"]


def test_sections_are_in_order(questions):
    sections = [section for section, _ in groupby(question["section"] for question in questions)]

    assert sections == [
        "Pregnancy",
        "Arrival",
        "Sitting",
        "Crawling",
        "Standing",
        "Walking",
        "First Words",
        "First Tooth",
        "First Food",
        "Starting School",
    ]


def test_question_ids_are_unique(questions):
    assert len({question["id"] for question in questions}) == len(questions)


def test_every_released_question_id_still_exists(questions):
    assert set(RELEASED_QUESTION_IDS) <= {question["id"] for question in questions}
