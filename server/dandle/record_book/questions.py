"""The bundled record book template.

Stored answers refer to a question by id. A prompt can be reworded or reordered, but an id is
never renamed, removed or reused. Prompts address the child and assume no particular family:
they name no mother or father, and do not assume that the writer gave birth.
"""

from dataclasses import dataclass

PROMPTS_BY_SECTION: dict[str, dict[str, str]] = {
    "Pregnancy": {
        "pregnancy-news": "How did the news come that you were on your way?",
        "pregnancy-first-told": "Who heard about you first, and what did they say?",
        "pregnancy-first-picture": "What was it like to see the first picture of you?",
        "pregnancy-nickname": "What were you called before you had a name?",
        "pregnancy-waiting": "Which moment made it all feel real?",
        "pregnancy-preparing": "What was the first thing made or bought just for you?",
        "pregnancy-wishes": "What was wished for you before you arrived?",
    },
    "Arrival": {
        "arrival-story": "What is the story of the day you arrived?",
        "arrival-first-hold": "What was it like to hold you for the first time?",
        "arrival-appearance": "How big were you, and what did you look like?",
        "arrival-name": "How did you get your name?",
        "arrival-visitors": "Who were the first people to meet you?",
        "arrival-home": "How was your first night at home?",
        "arrival-world": "What was the world like on the day you were born?",
        "arrival-first-smile": "Who or what got your first smile?",
    },
    "Sitting": {
        "sitting-first-time": "Where were you when you first sat up by yourself?",
        "sitting-favourite-toy": "Which toy did you always reach for?",
        "sitting-laugh": "What made you laugh until you toppled over?",
        "sitting-ordinary-day": "What did an ordinary day with you look like?",
    },
    "Crawling": {
        "crawling-first-time": "What finally tempted you to get moving?",
        "crawling-style": "Did you crawl, roll, shuffle or find your own way?",
        "crawling-mischief": "What did you get into that you shouldn’t have?",
        "crawling-favourite-spot": "Where could you always be found?",
    },
    "Standing": {
        "standing-first-time": "What did you first pull yourself up on?",
        "standing-alone": "How did you look when you first let go?",
        "standing-reach": "What could you suddenly reach?",
        "standing-dance": "Which song got you bouncing?",
    },
    "Walking": {
        "walking-first-steps": "Where did you take your first steps, and who saw?",
        "walking-first-shoes": "What were your first shoes like?",
        "walking-outdoors": "Where did your first walk outside take you?",
        "walking-treasures": "What did you always stop to pick up?",
        "walking-companion": "What had to come everywhere with you?",
    },
    "First Words": {
        "words-before-words": "How did you make yourself understood before words?",
        "words-first-word": "What was your very first word?",
        "words-names": "What did you call the people you love?",
        "words-invented": "Which of your own words did the family keep?",
        "words-favourite-book": "Which story did you ask for again and again?",
    },
    "First Tooth": {
        "tooth-first-tooth": "Who spotted your first tooth, and how?",
        "tooth-comfort": "What comforted you on teething nights?",
        "tooth-brushing": "What did you make of your toothbrush?",
        "tooth-grin": "What brought out your biggest toothy grin?",
    },
    "First Food": {
        "food-first-taste": "What was your first taste, and what face did you pull?",
        "food-favourite": "What could you never get enough of?",
        "food-refused": "What went straight on the floor?",
        "food-family-dish": "Which family dish did you share first?",
        "food-first-cake": "What happened to your first birthday cake?",
    },
    "Starting School": {
        "school-first-morning": "How did your first morning of school go?",
        "school-outfit": "What did you wear, and what was in your bag?",
        "school-teacher": "Who was your first teacher?",
        "school-first-friend": "Who was your first friend, and what did you play?",
        "school-ambition": "What did you want to be when you grew up?",
        "school-letter": "What should you always know, however big you get?",
    },
}


@dataclass(frozen=True)
class RecordQuestion:
    id: str
    section: str
    order: int
    prompt: str


def build_questions() -> list[RecordQuestion]:
    questions: list[RecordQuestion] = []
    for section, prompts in PROMPTS_BY_SECTION.items():
        for question_id, prompt in prompts.items():
            order = len(questions) + 1
            questions.append(RecordQuestion(question_id, section, order, prompt))
    return questions


QUESTIONS = build_questions()
QUESTIONS_BY_ID = {question.id: question for question in QUESTIONS}
