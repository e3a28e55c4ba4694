"""The demo's memories, newest first. The toddler was born TODDLER_AGE_DAYS before today."""

from dataclasses import dataclass

TODDLER_AGE_DAYS = 384
DAYS_UNTIL_DUE_DATE = 60


@dataclass(frozen=True)
class DemoMemory:
    days_ago: int
    story: str
    scenes: tuple[str, ...] = ()
    is_video: bool = False
    album: str | None = None
    visibility: str = "all"
    author: str = "Mum"
    likers: tuple[str, ...] = ()
    comments: tuple[tuple[str, str], ...] = ()


TODDLER_MEMORIES = (
    DemoMemory(
        0,
        "The birthday hat came out again. She wore it to breakfast, to the shops and to bed.",
        ("party_hat", "balloons", "first_cake"),
        album="First birthday",
        visibility="family",
        likers=("Mum", "Uncle Theo", "Dad", "Grandma"),
        comments=(
            ("Grandma", "That little hat! This one is going on the fridge."),
            ("Dad", "I am not allowed to touch it."),
        ),
    ),
    DemoMemory(
        1,
        "The last balloons are still up, and still get a wave.",
        ("balloons",),
        is_video=True,
        author="Dad",
        album="First birthday",
    ),
    DemoMemory(1, "She said “duck” in the bath, clear as day.", visibility="family"),
    DemoMemory(
        2,
        "Five steps, from the sofa to Grandma.",
        ("first_steps",),
        album="Firsts",
        author="Grandma",
        likers=("Mum", "Dad"),
    ),
    DemoMemory(3, "Every ring on, nearly in order.", ("stacking_rings",)),
    DemoMemory(4, "More water outside the bath than in it.", ("bath",), visibility="parents"),
    DemoMemory(
        12,
        "Ears on, ready for the park.",
        ("bunny_hat", "pram"),
        album="Days out",
        likers=("Alex", "Grandma"),
        comments=(("Alex", "Does it come in my size?"),),
    ),
    DemoMemory(
        19,
        "One candle, one cake, two very sticky hands.",
        ("first_cake",),
        album="First birthday",
        likers=("Grandma",),
    ),
    DemoMemory(26, "Our snowman lasted until lunch.", ("snowman",), album="Days out", author="Dad"),
    DemoMemory(31, "We build, she demolishes.", ("blocks",)),
    DemoMemory(
        34,
        "Met Biscuit from next door. Love at first lick.",
        ("puppy",),
        visibility="friends",
        likers=("Alex",),
    ),
    DemoMemory(37, "Waved goodbye to the bus, the bins and a pigeon.", author="Dad"),
    DemoMemory(
        52,
        "Found one leaf and carried it all the way home.",
        ("autumn_leaves",),
        album="Days out",
        likers=("Grandma", "Uncle Theo"),
    ),
    DemoMemory(58, "Teddy now has his own seat at the table.", ("teddy",)),
    DemoMemory(64, "Pulled herself up, then could not work out how to get down.", album="Firsts"),
    DemoMemory(95, "Two teeth, both on show.", ("smiling_baby",), visibility="family"),
    DemoMemory(128, "Crawling! Backwards, but crawling.", album="Firsts", author="Dad"),
    DemoMemory(156, "First sight of the sea. First taste of sand.", ("beach",), album="Days out"),
    DemoMemory(198, "Carrot: suspicious. Banana: more, please.", ("first_food",), album="Firsts"),
    DemoMemory(
        231, "Slept right through. We woke up twice to check.", ("cot",), visibility="family"
    ),
    DemoMemory(262, "Her first proper laugh, at a sneeze.", album="Firsts"),
    DemoMemory(290, "Three laps of the pond before she nodded off.", ("pram",), album="Days out"),
    DemoMemory(338, "A real smile, and it was not wind.", ("smiling_baby",), album="Firsts"),
    DemoMemory(365, "Milk, nap, repeat.", ("sleeping_baby",)),
    DemoMemory(
        TODDLER_AGE_DAYS,
        "Hello, Mia. Born at ten past six, just as it got light.",
        ("swaddled_newborn",),
        likers=("Grandma", "Uncle Theo", "Alex"),
    ),
    DemoMemory(430, "Grandma has been knitting.", ("booties",)),
    DemoMemory(524, "There you are.", ("ultrasound_scan",), visibility="family"),
)

PREGNANCY_MEMORIES = (
    DemoMemory(2, "A second pair, in case the first gets lost.", ("booties",)),
    DemoMemory(5, "Mia patted the bump and got a kick back.", author="Dad"),
    DemoMemory(8, "The cot is back up, with only one screw left over.", ("cot",)),
    DemoMemory(80, "Twenty weeks, and waving.", ("ultrasound_scan",), visibility="family"),
)
