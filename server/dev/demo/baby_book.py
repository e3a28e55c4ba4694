"""The toddler's record answers, growth entries and vaccine doses, by age in days."""

from dataclasses import dataclass

from dev.demo.memories import TODDLER_AGE_DAYS


@dataclass(frozen=True)
class DemoAnswer:
    question_id: str
    age_days: int
    text: str
    scene: str | None = None


@dataclass(frozen=True)
class DemoGrowthEntry:
    age_days: int
    weight_kg: float
    height_cm: float


@dataclass(frozen=True)
class DemoDose:
    name: str
    due_age_days: int
    given_age_days: int | None = None


ANSWERS = (
    DemoAnswer(
        "pregnancy-news", -245, "Two pink lines on a wet Tuesday. We were both late for work."
    ),
    DemoAnswer(
        "pregnancy-first-told", -210, "Grandma. She said she already knew, and then she cried."
    ),
    DemoAnswer(
        "pregnancy-first-picture",
        -140,
        "You had hiccups, and would not keep still for your portrait.",
        "ultrasound_scan",
    ),
    DemoAnswer("pregnancy-nickname", -200, "Pip, because that was your size when we found out."),
    DemoAnswer("pregnancy-waiting", -120, "The night you kicked a bowl of popcorn off the bump."),
    DemoAnswer(
        "pregnancy-preparing",
        -46,
        "Booties, knitted twice because the first pair did not match.",
        "booties",
    ),
    DemoAnswer("pregnancy-wishes", -10, "That you would be curious, and kind, and a good sleeper."),
    DemoAnswer(
        "arrival-story",
        0,
        "You started in the middle of supper and took all night. The roads were empty, every"
        " light was green, and Dad still drove at twenty.\n\n"
        "You arrived at ten past six. The midwife opened the blind, somebody brought toast, and"
        " we sat and looked at you until it went cold.",
    ),
    DemoAnswer(
        "arrival-first-hold",
        0,
        "The whole room went quiet. You frowned at us, gave one long sigh, and fell asleep.",
        "swaddled_newborn",
    ),
    DemoAnswer("arrival-appearance", 0, "3.3 kg, with long fingers and one dark curl."),
    DemoAnswer(
        "arrival-name",
        2,
        "We brought a list of twelve. You looked like none of them, and exactly like a Mia.",
    ),
    DemoAnswer("arrival-visitors", 1, "Grandma and Uncle Theo, with a bear twice your size."),
    DemoAnswer("arrival-home", 2, "You slept. We took turns watching you do it.", "cot"),
    DemoAnswer(
        "arrival-world", 0, "Cold and bright, and nobody else seemed to have heard the news."
    ),
    DemoAnswer(
        "arrival-first-smile", 46, "The kitchen lampshade. We came a close second.", "smiling_baby"
    ),
    DemoAnswer("sitting-first-time", 190, "On the picnic rug, for eleven whole seconds."),
    DemoAnswer(
        "sitting-favourite-toy", 205, "The stacking rings, mostly for chewing.", "stacking_rings"
    ),
    DemoAnswer("sitting-laugh", 214, "Dad, pretending to sneeze a sock off his head."),
    DemoAnswer(
        "crawling-first-time", 256, "A tower of blocks that needed knocking over.", "blocks"
    ),
    DemoAnswer("crawling-style", 260, "Backwards for a fortnight, usually under the sofa."),
    DemoAnswer("standing-first-time", 320, "The laundry basket, which you then emptied."),
    DemoAnswer(
        "walking-first-steps", 382, "Across the living room, straight to Grandma.", "first_steps"
    ),
    DemoAnswer("words-first-word", 383, "“Duck.” Everything has been a duck since.", "bath"),
    DemoAnswer("tooth-first-tooth", 222, "Uncle Theo found it, with his finger."),
    DemoAnswer("food-first-taste", 186, "Carrot. You looked deeply let down.", "first_food"),
    DemoAnswer(
        "food-first-cake", 365, "You patted it gently, then went in face first.", "first_cake"
    ),
)

GROWTH_ENTRIES = (
    DemoGrowthEntry(0, 3.3, 49.5),
    DemoGrowthEntry(14, 3.6, 51.5),
    DemoGrowthEntry(58, 5.2, 57),
    DemoGrowthEntry(122, 6.6, 62),
    DemoGrowthEntry(245, 8.2, 69),
    DemoGrowthEntry(367, 9.3, 75),
)

DOSES = (
    DemoDose("6-in-1, dose 1", 56, 57),
    DemoDose("MenB, dose 1", 56, 57),
    DemoDose("6-in-1, dose 2", 84, 85),
    DemoDose("MenB, dose 2", 84, 85),
    DemoDose("6-in-1, dose 3", 112, 115),
    DemoDose("PCV, dose 1", 112, 115),
    DemoDose("MenB, dose 3", 366, 369),
    DemoDose("PCV, dose 2", 366),
    DemoDose("MMRV, dose 1", TODDLER_AGE_DAYS + 1),
    DemoDose("6-in-1, dose 4", 550),
    DemoDose("MMRV, dose 2", 550),
)
