"""Picture-book scenes that stand in for photos in the demo data."""

from collections.abc import Callable

from PIL import Image

from dev.illustrations import indoors, outdoors, portraits
from dev.illustrations.canvas import Canvas

SCENES: dict[str, Callable[[Canvas], None]] = {
    "ultrasound_scan": portraits.draw_ultrasound_scan,
    "booties": outdoors.draw_booties,
    "swaddled_newborn": portraits.draw_swaddled_newborn,
    "cot": indoors.draw_cot,
    "sleeping_baby": portraits.draw_sleeping_baby,
    "smiling_baby": portraits.draw_smiling_baby,
    "teddy": indoors.draw_teddy,
    "pram": outdoors.draw_pram,
    "bath": portraits.draw_bath,
    "bunny_hat": portraits.draw_bunny_hat,
    "first_food": portraits.draw_first_food,
    "stacking_rings": indoors.draw_stacking_rings,
    "blocks": indoors.draw_blocks,
    "puppy": indoors.draw_puppy,
    "beach": outdoors.draw_beach,
    "autumn_leaves": outdoors.draw_autumn_leaves,
    "snowman": outdoors.draw_snowman,
    "balloons": outdoors.draw_balloons,
    "party_hat": portraits.draw_party_hat,
    "first_cake": indoors.draw_first_cake,
    "first_steps": outdoors.draw_first_steps,
}
SCENE_NAMES = tuple(SCENES)


def draw_scene(name: str) -> Image.Image:
    """Return the scene as a square RGB image. name is one of SCENE_NAMES."""
    canvas = Canvas()
    SCENES[name](canvas)
    return canvas.render_image()
