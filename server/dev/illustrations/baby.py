"""The baby, in parts. Every part is drawn relative to the centre of the head."""

from dev.illustrations.canvas import Canvas
from dev.illustrations.motifs import draw_heart, draw_motif
from dev.illustrations.palette import (
    BLUSH,
    CREAM,
    HAIR,
    INK,
    SHADOW,
    SKIN,
    SKIN_SHADE,
    WHITE,
)

MOUTH_COLOR = "#93353F"


def draw_head(canvas: Canvas) -> None:
    with canvas.mirror_shapes():
        canvas.fill_circle(20, 3.5, 3.8, SKIN)
        canvas.fill_circle(20.6, 3.5, 1.9, SKIN_SHADE)
        canvas.fill_path("M 0 -19 C 13 -19 20 -10 20 1 C 22 13 12 19 0 19", SKIN)
        canvas.fill_ellipse(12.8, 8.6, 3.9, 3, BLUSH)
    canvas.fill_path(
        "M -20.2 0 C -22 -13 -13 -20.6 0 -20.6 C 13 -20.6 22 -13 20.2 0 Q 16 -4 14.5 -10.5 "
        "Q 10 -7 4 -8.4 Q 6 -10 6.4 -12.4 C 0 -6.6 -8 -6.6 -14 -10 Q -16 -4 -20.2 0",
        HAIR,
    )
    canvas.stroke_path("M 0 -20 C -2.5 -25 3.5 -27 4 -23.4", HAIR, 1.3)
    canvas.stroke_path("M -1.3 6.4 Q 0 7.6 1.3 6.4", SKIN_SHADE, 0.9)


def draw_open_eyes(canvas: Canvas) -> None:
    for x in (-7.8, 7.8):
        canvas.fill_ellipse(x, 2.6, 2, 2.4, INK)
        canvas.fill_circle(x + 0.6, 1.7, 0.7, WHITE)


def draw_smiling_head(canvas: Canvas) -> None:
    draw_head(canvas)
    draw_open_eyes(canvas)
    canvas.stroke_path("M -3.6 10.6 Q 0 14 3.6 10.6", MOUTH_COLOR, 1)


def draw_laughing_head(canvas: Canvas) -> None:
    draw_head(canvas)
    draw_open_eyes(canvas)
    canvas.fill_path("M -4.8 9.6 Q 0 10.6 4.8 9.6 C 4.8 17.4 -4.8 17.4 -4.8 9.6", MOUTH_COLOR)
    canvas.fill_path("M -2.9 14.4 Q 0 11.6 2.9 14.4 Q 0 16.5 -2.9 14.4", "#F2868B")


def draw_sleeping_head(canvas: Canvas) -> None:
    draw_head(canvas)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 5 2.6 Q 7.8 5.6 10.6 2.6", INK, 0.9)
    canvas.stroke_path("M -1.8 11.6 Q 0 13 1.8 11.6", MOUTH_COLOR, 1)


def draw_collar(canvas: Canvas) -> None:
    with canvas.mirror_shapes():
        canvas.fill_path("M 0 18 C 1 27 14 25 12 15", CREAM)


def draw_shoulders(canvas: Canvas, color: str) -> None:
    with canvas.mirror_shapes():
        canvas.fill_path("M 0 15 C 18 15 24 26 26 48 L 0 48", color)
        canvas.fill_path("M 15 31 L 17.4 48 15.4 48", SHADOW)
    draw_collar(canvas)
    for y in (27, 32.5, 38):
        canvas.fill_circle(0, y, 1.1, CREAM)


def draw_torso(canvas: Canvas, color: str, hand_y: float) -> None:
    with canvas.mirror_shapes():
        canvas.stroke_path(f"M 9 22 Q 16 25 21.5 {hand_y}", color, 8)
        canvas.fill_circle(25.5, hand_y + (hand_y - 25) * 0.6, 3.9, SKIN)
        canvas.fill_path("M 0 16 L 11 16 C 17 30 20 50 0 50", color)
    draw_collar(canvas)
    draw_motif(canvas, draw_heart, CREAM, 0, 33, 1.8)


def draw_seated_body(canvas: Canvas, color: str) -> None:
    canvas.fill_ellipse(0, 51.5, 33, 4, SHADOW)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 6 44 L 20 46.5", color, 11.5)
    draw_torso(canvas, color, hand_y=28)
    with canvas.mirror_shapes(), canvas.transform_shapes(24, 45.5, degrees=18):
        canvas.fill_ellipse(0, 0, 4.8, 6.8, CREAM)
        canvas.fill_ellipse(0, 1.4, 2.3, 2.9, BLUSH)


def draw_standing_body(canvas: Canvas, color: str, trouser_color: str, shoe_color: str) -> None:
    canvas.fill_ellipse(0, 68, 24, 3.4, SHADOW)
    for x, degrees in ((-7, 4), (6, -22)):
        with canvas.transform_shapes(x, 43, degrees=degrees):
            canvas.stroke_path("M 0 0 L 0 16", trouser_color, 10.5)
            canvas.fill_path("M -6.4 24 C -7 14.5 7 14.5 6.4 24", shoe_color)
            canvas.stroke_path("M -6 24.2 L 6 24.2", CREAM, 1.7)
    draw_torso(canvas, color, hand_y=21)


def draw_bow(canvas: Canvas, color: str) -> None:
    with canvas.mirror_shapes():
        canvas.fill_path("M 0 0 C 10 -11 11 9 0 0", color)
        canvas.fill_path("M 0 0 C 6 -4 6 3 0 0", SHADOW)
    canvas.fill_circle(0, 0, 1.9, color)


def draw_bobble_hat(canvas: Canvas, color: str) -> None:
    canvas.fill_circle(0, -31, 5, CREAM)
    canvas.fill_path("M -21.5 -7 C -22 -35 22 -35 21.5 -7 Q 0 -14 -21.5 -7", color)
    canvas.stroke_path("M -19.4 -6.5 Q 0 -14 19.4 -6.5", CREAM, 6)
    for x, y in ((-11, -18), (0, -20), (11, -18)):
        draw_motif(canvas, draw_heart, CREAM, x, y, 0.9, degrees=x)
