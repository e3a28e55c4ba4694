"""Scenes that show the baby close up."""

from dev.illustrations import baby, motifs, palette
from dev.illustrations.canvas import Canvas
from dev.illustrations.motifs import draw_motif, scatter_motif


def draw_smiling_baby(canvas: Canvas) -> None:
    canvas.fill_background("#7CC4B4")
    scatter_motif(canvas, motifs.draw_daisy, [palette.CREAM])
    canvas.fill_circle(0, 0, 38, "#B4E2D2")
    with canvas.transform_shapes(0, -2, 1.25, degrees=-4):
        baby.draw_shoulders(canvas, palette.CORAL)
        baby.draw_laughing_head(canvas)
        draw_motif(canvas, baby.draw_bow, palette.YELLOW, 12.5, -16.5, 1, degrees=32)


def draw_sleeping_baby(canvas: Canvas) -> None:
    canvas.fill_background(palette.NAVY)
    scatter_motif(canvas, motifs.draw_star, [palette.YELLOW, "#6674B8"], spacing=14)
    with canvas.transform_shapes(0, -3, degrees=-4):
        canvas.fill_rectangle(-38, -29, 38, 28, "#E7E3FA", 15)
    with canvas.transform_shapes(0, -2, 1.05, degrees=-14):
        baby.draw_shoulders(canvas, palette.PINK)
        baby.draw_sleeping_head(canvas)
    blanket_edge = "M -54 30 C -25 17 20 28 54 15"
    canvas.fill_path(f"{blanket_edge} L 50 50 -50 50", "#7C72CF")
    scatter_motif(canvas, motifs.draw_heart, ["#B9B1F0"], spacing=11, top=33)
    canvas.stroke_path(blanket_edge, palette.LILAC, 7)
    for x, y in ((-13, 21), (20, 18.5)):
        canvas.fill_ellipse(x, y, 4.4, 3.8, palette.SKIN)


def draw_party_hat(canvas: Canvas) -> None:
    canvas.fill_background("#FBC4C4")
    canvas.fill_circle(0, 4, 38, palette.HIGHLIGHT)
    scatter_motif(canvas, motifs.draw_confetti, palette.PARTY_COLORS, spacing=12)
    with canvas.transform_shapes(0, 10, 1.1, degrees=4):
        baby.draw_shoulders(canvas, palette.BERRY)
        baby.draw_laughing_head(canvas)
        canvas.fill_path("M -11.5 -17 L 0 -44 11.5 -17", palette.TEAL)
        canvas.stroke_path("M -2 -28.5 L .6 -31 .6 -22", palette.CREAM, 1.8)
        canvas.fill_circle(0, -44, 3.2, palette.YELLOW)
        for x in range(-12, 13, 4):
            canvas.fill_circle(x * 0.92, -15.6 - x**2 / 90, 2.3, palette.YELLOW)


def draw_bunny_hat(canvas: Canvas) -> None:
    canvas.fill_background("#A99BE0")
    canvas.fill_circle(0, 4, 38, palette.HIGHLIGHT)
    scatter_motif(canvas, motifs.draw_daisy, [palette.CREAM, palette.PINK], spacing=19)
    with canvas.transform_shapes(0, 12, 1.02, degrees=-5):
        baby.draw_shoulders(canvas, palette.YELLOW)
        with canvas.mirror_shapes(), canvas.transform_shapes(12.5, -36, degrees=12):
            canvas.fill_ellipse(0, 0, 6.8, 17, palette.CREAM)
            canvas.fill_ellipse(0, 0.5, 3.3, 12, palette.PINK)
        baby.draw_smiling_head(canvas)
        with canvas.mirror_shapes():
            canvas.fill_path("M 0 -27 C 26 -27 33 8 17 16 C 23 0 18 -13.5 0 -13.5", palette.CREAM)


def draw_swaddled_newborn(canvas: Canvas) -> None:
    canvas.fill_background("#F3B79B")
    scatter_motif(canvas, motifs.draw_leaf, ["#FBD9C4", "#E2906F"], spacing=14)
    with canvas.transform_shapes(0, 0, degrees=16):
        canvas.fill_ellipse(1.5, 2, 33, 45, palette.SHADOW)
        canvas.fill_ellipse(0, 0, 33, 45, "#C98B52")
        canvas.fill_ellipse(0, 0, 31, 43, "#E2B077")
        canvas.fill_ellipse(0, 0, 28, 40, palette.CREAM)
        canvas.fill_path("M -19 -14 C -19 -39 19 -39 19 -14 C 27 51 -27 51 -19 -14", "#6FAF9F")
        with canvas.transform_shapes(0, -13, 0.72):
            baby.draw_sleeping_head(canvas)
        canvas.fill_path("M 19.6 -7 C 22 22 10 35 0 35 Q -10 35 -15 22 Q -4 3 19.6 -7", "#8CC7B5")
        canvas.fill_path("M -19.6 -7 C -22 22 -10 35 0 35 Q 11 35 16 20 Q 4 5 -19.6 -7", "#A9DAC9")
        draw_motif(canvas, motifs.draw_heart, palette.CORAL, -3, 19, 2.2)


def draw_ultrasound_scan(canvas: Canvas) -> None:
    silhouette_color = "#DDE3F7"
    canvas.fill_background("#F6C9D2")
    scatter_motif(canvas, motifs.draw_heart, [palette.CREAM, "#EE9BB0"], spacing=13)
    with canvas.transform_shapes(0, 1, degrees=-5):
        canvas.fill_rectangle(-36, -35, 38, 40, palette.SHADOW, 2)
        canvas.fill_rectangle(-37, -37, 37, 38, palette.WHITE, 2)
        canvas.fill_rectangle(-33, -33, 33, 25, "#1B2140", 1)
        canvas.fill_path("M -9 -29 Q 0 -26 9 -29 L 31 11 Q 0 33 -31 11", "#49548A")
        canvas.fill_ellipse(0, 2, 21.5, 16, "#6C78B0")
        canvas.fill_ellipse(0, 1.6, 19.8, 14.2, "#232A52")
        canvas.stroke_path("M 7 7 L 7 -1 12 -2.6", "#9AA5D4", 3)
        canvas.fill_circle(-9, 0.5, 7.4, silhouette_color)
        canvas.fill_circle(-5.6, -6, 1.2, silhouette_color)
        canvas.fill_path("M -7 7 C 0 17 15 13 12 5 Q 5 -1 -3 3", silhouette_color)
        canvas.stroke_path("M 9.5 8 L 11 1 15 3.4 16 1.6", silhouette_color, 3.4)
        canvas.stroke_path("M -1 6 L 3 1 .4 -3", silhouette_color, 2.6)
        canvas.stroke_path("M -9.6 -3.2 Q -7.6 -1.4 -6.6 -3.6", "#49548A", 0.6)
        draw_motif(canvas, motifs.draw_heart, palette.CORAL, 2.4, 7.6, 0.9)
        canvas.stroke_path("M -18 32 L -7 32 -5 28.5 -2 35 1 29.5 3 32 12 32", palette.BERRY, 0.7)
        draw_motif(canvas, motifs.draw_heart, palette.BERRY, 16.5, 31.8, 1.1)
        canvas.fill_rectangle(-11, -41, 11, -34, "#FBCB50D0")


def draw_first_food(canvas: Canvas) -> None:
    canvas.fill_background("#FBD877")
    scatter_motif(canvas, motifs.draw_dot, [palette.CREAM], spacing=10)
    canvas.fill_rectangle(-29, -20, 29, 41, palette.CORAL, 10)
    with canvas.transform_shapes(0, -12, 1.02):
        baby.draw_torso(canvas, palette.BLUE, hand_y=24)
        canvas.fill_path("M -12 14 C -17 41 17 41 12 14", palette.CREAM)
        baby.draw_laughing_head(canvas)
        for x, y, radius in ((6.6, 13.6, 1.6), (-6.4, 12.6, 1), (3, 24, 1.7), (-3, 27, 1)):
            canvas.fill_circle(x, y, radius, palette.ORANGE)
        with canvas.transform_shapes(26, 24, degrees=22):
            canvas.stroke_path("M 0 6 L 0 -12", palette.TEAL, 2)
            canvas.fill_ellipse(0, -15, 3.8, 5, palette.TEAL)
            canvas.fill_ellipse(0, -15.4, 2.5, 3.4, palette.ORANGE)
            canvas.fill_circle(0, 0, 3.7, palette.SKIN)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 25 38 L 29 54", palette.BROWN, 4.5)
    canvas.stroke_path("M -38 37 L 38 37", palette.WHITE, 9)
    canvas.fill_ellipse(-14, 23, 10, 3.6, palette.ORANGE)
    canvas.fill_path("M -27 23 L -1 23 Q -2 31 -8 33 L -20 33 Q -26 31 -27 23", palette.MINT)
    for x in (17, 21.5, 29):
        canvas.fill_circle(x, 31, 1.7, palette.GREEN)


def draw_duck(canvas: Canvas, color: str) -> None:
    canvas.fill_ellipse(-9.4, -7, 3, 1.4, palette.CORAL)
    canvas.fill_path("M -7 -3 Q 3 -2 9 -6 C 12 8 -13 9 -7 -3", color)
    canvas.fill_circle(-4, -8, 4.8, color)
    canvas.fill_circle(-5.6, -9, 0.75, palette.INK)
    canvas.fill_path("M -2 -.6 L 5.4 -1.4 C 4 3.6 -2 3.6 -2 -.6", "#F2AC35")


def draw_bath(canvas: Canvas) -> None:
    canvas.fill_background("#6FC0D4")
    for offset in range(-42, 50, 14):
        canvas.stroke_path(
            f"M {offset} -50 L {offset} 50 M -50 {offset} L 50 {offset}", "#8CD0E0", 0.6
        )
    scatter_motif(canvas, motifs.draw_bubble, ["#FFFFFF60"], spacing=19)
    canvas.fill_rectangle(-50, 37, 50, 50, "#2F7F9E")
    with canvas.transform_shapes(-8, -13, 0.86, degrees=-5):
        canvas.fill_ellipse(0, 30, 17, 16, palette.SKIN_SHADE)
        baby.draw_laughing_head(canvas)
        for x, y, radius in ((-7, -20, 4.4), (1, -23, 6), (8, -19.5, 4.2), (4, -30, 2.6)):
            canvas.fill_circle(x, y, radius, palette.WHITE)
    for x, radius in ((-33, 5), (-25, 7), (-15, 4.6), (-6, 4), (3, 5.4), (12, 6), (33, 5)):
        canvas.fill_circle(x, 10, radius, palette.WHITE)
    draw_motif(canvas, draw_duck, palette.YELLOW, 25, 5, 1.05, degrees=5)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 22 36 L 25 42", palette.YELLOW, 4.4)
        canvas.fill_path("M 0 12 L 38 12 C 38 32 30 39 16 39 L 0 39", "#F58F8C")
    canvas.stroke_path("M -39 13 L 39 13", "#FFE3DC", 5)
    canvas.stroke_path("M -31 21 Q -29 30 -22 32.5", "#FBB9B3", 1.8)
