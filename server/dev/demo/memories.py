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
            ("Grandma", "That little hat! One for the fridge."),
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
    DemoMemory(96, "Two blocks, banged together for an hour.", ("blocks",)),
    DemoMemory(97, "Learnt to clap. Applauded her lunch."),
    DemoMemory(128, "Crawling! Backwards, but crawling.", album="Firsts", author="Dad"),
    DemoMemory(129, "Biscuit, watching through the fence.", ("puppy",)),
    DemoMemory(130, "Sitting up in the big bath.", ("bath",), visibility="parents"),
    DemoMemory(156, "First sight of the sea. First taste of sand.", ("beach",), album="Days out"),
    DemoMemory(157, "Four hours in the car, and one song.", author="Dad"),
    DemoMemory(158, "Packed the important things first.", ("teddy",)),
    DemoMemory(177, "Too warm for a blanket, too nosy for a nap.", ("pram",)),
    DemoMemory(178, "Blew raspberries all through the library."),
    DemoMemory(179, "Heard Dad's key in the door.", ("smiling_baby",)),
    DemoMemory(198, "Carrot: suspicious. Banana: more, please.", ("first_food",), album="Firsts"),
    DemoMemory(199, "A present from Uncle Theo.", ("stacking_rings",), likers=("Uncle Theo",)),
    DemoMemory(200, "Has found her feet. Both taste good."),
    DemoMemory(
        231, "Slept right through. We woke up twice to check.", ("cot",), visibility="family"
    ),
    DemoMemory(232, "Rolled over, and looked as surprised as we did."),
    DemoMemory(233, "She will grow into it.", ("bunny_hat",), author="Grandma"),
    DemoMemory(262, "Her first proper laugh, at a sneeze.", album="Firsts"),
    DemoMemory(263, "Could not take her eyes off them.", ("balloons",), album="Days out"),
    DemoMemory(264, "Asleep halfway through the story.", ("sleeping_baby",), author="Dad"),
    DemoMemory(290, "Three laps of the pond before she nodded off.", ("pram",), album="Days out"),
    DemoMemory(291, "Had a long talk with the lampshade."),
    DemoMemory(292, "Too small already.", ("booties",), likers=("Grandma",)),
    DemoMemory(338, "A real smile, and it was not wind.", ("smiling_baby",), album="Firsts"),
    DemoMemory(339, "Held my finger through the whole check-up.", author="Dad"),
    DemoMemory(340, "Nearly as big as Teddy.", ("teddy",)),
    DemoMemory(365, "Milk, nap, repeat.", ("sleeping_baby",)),
    DemoMemory(366, "Sneezed four times, then looked very proud.", author="Dad"),
    DemoMemory(367, "First outing: the postbox and back.", ("pram",), album="Firsts"),
    DemoMemory(382, "Home, and very small in that cot.", ("cot",), visibility="family"),
    DemoMemory(383, "Ten fingers, ten toes. We keep counting."),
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
    DemoMemory(8, "Mia, keeping the cot warm for you.", ("cot",)),
    DemoMemory(80, "Twenty weeks, and waving.", ("ultrasound_scan",), visibility="family"),
)
