"""Small shapes and backdrops that several scenes share. A motif is drawn at the origin."""

import cmath
import math
from collections.abc import Callable, Sequence
from itertools import cycle
from random import Random

from dev.illustrations.canvas import Canvas
from dev.illustrations.palette import CREAM, HIGHLIGHT, PARTY_COLORS, SHADOW, WHITE, YELLOW

Motif = Callable[[Canvas, str], None]


def draw_star(canvas: Canvas, color: str) -> None:
    path = "M 0 -2 L .6 -.8 1.9 -.6 1 .3 1.2 1.6 0 1 -1.2 1.6 -1 .3 -1.9 -.6 -.6 -.8 0 -2"
    canvas.fill_path(path, color)
    canvas.stroke_path(path, color, 0.4)


def draw_heart(canvas: Canvas, color: str) -> None:
    canvas.fill_path("M 0 2 C -4 -.6 -1.6 -3.2 0 -1.1 C 1.6 -3.2 4 -.6 0 2", color)


def draw_dot(canvas: Canvas, color: str) -> None:
    canvas.fill_circle(0, 0, 1, color)


def draw_confetti(canvas: Canvas, color: str) -> None:
    canvas.stroke_path("M -1.5 0 Q 0 -1.2 1.5 0", color, 1.1)


def draw_bubble(canvas: Canvas, color: str) -> None:
    canvas.fill_circle(0, 0, 2.8, color)
    canvas.stroke_path("M -1.8 -.3 Q -1.6 -1.6 -.3 -1.8", WHITE, 0.5)


def draw_daisy(canvas: Canvas, color: str) -> None:
    for petal_index in range(6):
        center = cmath.rect(1.6, petal_index * math.tau / 6)
        canvas.fill_circle(center.real, center.imag, 0.95, color)
    canvas.fill_circle(0, 0, 0.95, YELLOW)


def draw_leaf(canvas: Canvas, color: str) -> None:
    canvas.stroke_path("M 0 2 L 0 4.4", color, 0.5)
    canvas.fill_path("M 0 -4 C 3.4 -1 3 2.6 0 3 C -3 2.6 -3.4 -1 0 -4", color)
    canvas.fill_path("M 0 -4 C 3.4 -1 3 2.6 0 3", SHADOW)


def draw_cloud(canvas: Canvas, color: str) -> None:
    canvas.stroke_path("M -8 1 L 8 1", color, 6)
    canvas.fill_circle(-2.5, -2, 5.2, color)
    canvas.fill_circle(4, -1, 3.8, color)


def draw_tree(canvas: Canvas, color: str) -> None:
    for x, y, radius in ((0, -28, 9), (-6, -19, 8), (6, -19, 8)):
        canvas.fill_circle(x, y, radius, color)
    canvas.stroke_path("M 0 0 L 0 -24 M 0 -14 L 4 -19 M 0 -17 L -3.5 -21", "#6E4630", 1.4)


def draw_motif(
    canvas: Canvas, motif: Motif, color: str, x: float, y: float, scale: float, degrees: float = 0
) -> None:
    with canvas.transform_shapes(x, y, scale, degrees):
        motif(canvas, color)


def scatter_motif(
    canvas: Canvas, motif: Motif, colors: Sequence[str], spacing: int = 17, top: int = -44
) -> None:
    """Repeat motif on a jittered grid, from y=top to the bottom edge."""
    random = Random(7)
    for row_index, y in enumerate(range(top, 52, spacing)):
        for x in range(-44 - row_index % 2 * spacing // 2, 52, spacing):
            jitter_x, jitter_y = (random.uniform(-0.22, 0.22) * spacing for _ in range(2))
            scale, degrees = random.uniform(0.55, 1.05), random.uniform(-50, 50)
            color = random.choice(colors)
            draw_motif(canvas, motif, color, x + jitter_x, y + jitter_y, scale, degrees)


def draw_bunting(canvas: Canvas) -> None:
    for x, color in zip(range(-44, 45, 11), cycle(PARTY_COLORS)):
        with canvas.transform_shapes(x, -39 - x**2 / 312, degrees=-x / 2.8):
            canvas.fill_path("M -4.4 0 L 4.4 0 0 9", color)
    canvas.stroke_path("M -50 -47 Q 0 -31 50 -47", CREAM, 0.6)


def draw_room(canvas: Canvas, wall_color: str, floor_color: str) -> None:
    canvas.fill_background(wall_color)
    for x in range(-51, 50, 12):
        canvas.fill_rectangle(x, -50, x + 6, 22, "#FFFFFF24")
    canvas.fill_rectangle(-50, 20, 50, 50, floor_color)
    canvas.fill_rectangle(-50, 17.5, 50, 20.5, CREAM)


def draw_meadow(canvas: Canvas, sky_color: str, hill_color: str, grass_color: str) -> None:
    canvas.fill_background(sky_color)
    draw_motif(canvas, draw_cloud, WHITE, -31, -36, 0.95)
    canvas.fill_path("M -50 8 C -25 -6 -5 14 18 5 Q 36 -2 50 4 L 50 50 -50 50", hill_color)
    canvas.fill_path("M -50 22 C -20 12 20 24 50 16 L 50 50 -50 50", grass_color)


def draw_sun(canvas: Canvas, color: str) -> None:
    canvas.fill_circle(0, 0, 12, HIGHLIGHT)
    canvas.fill_circle(0, 0, 8, color)
