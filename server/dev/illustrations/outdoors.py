"""Scenes in the open air."""

from dev.illustrations import baby, motifs, palette
from dev.illustrations.canvas import Canvas
from dev.illustrations.motifs import draw_motif, scatter_motif


def draw_balloon(canvas: Canvas, color: str) -> None:
    with canvas.mirror_shapes():
        canvas.fill_path("M 0 -13 C 16 -13 13 10 0 13.5 M 0 12 L 1.8 15.6 0 15.6", color)
    with canvas.transform_shapes(-5, -6, degrees=32):
        canvas.fill_ellipse(0, 0, 1.6, 3.4, "#FFFFFF80")


def draw_balloons(canvas: Canvas) -> None:
    canvas.fill_background("#BFE6E4")
    for x, y, scale in ((-37, -38, 0.9), (39, 16, 0.8), (-30, 48, 2.4), (30, 48, 2.8)):
        draw_motif(canvas, motifs.draw_cloud, palette.WHITE, x, y, scale)
    balloons = (
        (-13, 58, palette.LILAC),
        (12, 59, palette.TEAL),
        (-32, 44, palette.YELLOW),
        (32, 45, palette.PINK),
        (0, 40, palette.CORAL),
    )
    for degrees, string_length, color in balloons:
        with canvas.transform_shapes(0, 31, degrees=degrees):
            canvas.stroke_path(f"M 0 8 L 0 {-string_length}", "#6F8FA0", 0.35)
            draw_motif(canvas, draw_balloon, color, 0, -string_length, 1.15)
    draw_motif(canvas, baby.draw_bow, palette.BERRY, 0, 31, 0.8)


def draw_pram(canvas: Canvas) -> None:
    motifs.draw_meadow(canvas, "#C4E6F2", "#A7D49A", "#7DBB78")
    draw_motif(canvas, motifs.draw_sun, palette.YELLOW, 32, -35, 0.9)
    draw_motif(canvas, motifs.draw_tree, "#F7B2C4", -39, 12, 0.95)
    draw_motif(canvas, motifs.draw_tree, "#4C9A6A", 41, 10, 0.7)
    canvas.fill_path("M -50 32 Q 0 24 50 30 L 50 43 Q 0 38 -50 46", "#F5E2BA")
    canvas.fill_ellipse(-1, 36.5, 26, 2, palette.SHADOW)
    canvas.stroke_path("M -14 28 L 8 12 M 12 28 L -10 12 M 20 0 Q 23 -16 31 -16", palette.NAVY, 1.5)
    with canvas.transform_shapes(3, -10.5, 0.5, degrees=8):
        baby.draw_smiling_head(canvas)
    canvas.fill_path("M -26 -2 L 22 -2 C 22 26 -26 26 -26 -2", palette.CORAL)
    canvas.fill_path("M -5 -2 L -26 -2 C -28 -18 -18 -29 -4 -28 Q -9 -15 -5 -2", palette.BERRY)
    canvas.stroke_path("M -7 -3 L -23.4 -15 M -7 -3 L -15 -25", "#E0698D", 0.6)
    canvas.stroke_path("M -26 -1.5 L 22 -1.5 M -4 -28 Q -9 -15 -5 -2", palette.CREAM, 2.2)
    draw_motif(canvas, motifs.draw_heart, palette.CREAM, -2, 9, 1.8)
    for x in (-15, 13):
        canvas.fill_circle(x, 28, 8.4, palette.NAVY)
        canvas.fill_circle(x, 28, 6.6, palette.CREAM)
        for degrees in range(0, 180, 45):
            with canvas.transform_shapes(x, 28, degrees=degrees):
                canvas.stroke_path("M -7 0 L 7 0", palette.NAVY, 0.4)
        canvas.fill_circle(x, 28, 1.6, palette.CORAL)


def draw_first_steps(canvas: Canvas) -> None:
    motifs.draw_meadow(canvas, "#FDE7B8", "#B5D58A", "#74B06B")
    draw_motif(canvas, motifs.draw_sun, palette.ORANGE, 34, -33, 0.9)
    draw_motif(canvas, motifs.draw_tree, "#4C9A6A", -38, 10, 0.75)
    scatter_motif(canvas, motifs.draw_daisy, [palette.WHITE], spacing=10, top=26)
    with canvas.transform_shapes(0, -17, 0.84, degrees=-3):
        baby.draw_standing_body(canvas, palette.BERRY, palette.PINK, palette.NAVY)
        baby.draw_laughing_head(canvas)
        draw_motif(canvas, motifs.draw_daisy, palette.WHITE, -14, -14, 1.9)


def draw_beach(canvas: Canvas) -> None:
    canvas.fill_background("#B5E4F2")
    draw_motif(canvas, motifs.draw_sun, palette.YELLOW, 33, -34, 1)
    canvas.fill_rectangle(-50, -8, 50, 24, "#2FA3BF")
    for x, y in ((-44, -1), (18, 4), (36, 0), (-40, 8)):
        with canvas.transform_shapes(x, y):
            canvas.stroke_path("M 0 0 Q 2 2 4 0 Q 6 2 8 0", "#A5E2EC", 0.7)
    canvas.fill_path("M 27 -10 L 27 -21 34 -10 M 26 -10 L 26 -18 22 -10", palette.WHITE)
    canvas.fill_path("M 21 -9 L 35 -9 32 -6 24 -6", palette.CORAL)
    shoreline = "M -52 16 C -25 9 5 22 52 12"
    canvas.stroke_path(shoreline, palette.WHITE, 5)
    canvas.fill_path(f"{shoreline} L 50 50 -50 50", "#F7DBA0")
    with canvas.transform_shapes(-11, -5, 0.82):
        baby.draw_seated_body(canvas, palette.CORAL)
        baby.draw_laughing_head(canvas)
        canvas.fill_path("M -20 -10 C -20 -33 20 -33 20 -10", palette.CREAM)
        canvas.stroke_path("M -18 -14.5 Q 0 -19 18 -14.5", palette.TEAL, 3)
        canvas.fill_path(
            "M -20 -13 Q 0 -18 20 -13 Q 30 -7 28 -2 Q 0 -13 -28 -2 Q -30 -7 -20 -13", palette.CREAM
        )
    with canvas.transform_shapes(31, 37):
        canvas.stroke_path("M 0 -19 L 0 -28", palette.BROWN, 0.6)
        canvas.fill_path("M 0 -28.4 L 7 -26 0 -23.6", palette.BERRY)
        with canvas.mirror_shapes():
            canvas.fill_path("M 0 -20 L 1.2 -20 1.2 -18 3 -18 3 -20 5.4 -20 6.4 0 0 0", "#E5B368")
            canvas.fill_path(
                "M 0 -9 L 6 -9 6 -12 8 -12 8 -10.4 10 -10.4 10 -12 12 -12 13 0 0 0", "#D9A052"
            )
            canvas.fill_path("M 0 -6.4 Q 3 -6.4 3 0 L 0 0", palette.BROWN)
    draw_motif(canvas, motifs.draw_star, palette.ORANGE, 13, 44, 1.7, degrees=20)


def draw_autumn_leaves(canvas: Canvas) -> None:
    leaf_colors = ["#C9452F", palette.ORANGE, palette.YELLOW]
    motifs.draw_meadow(canvas, "#FBDDB5", "#E9AA5B", "#A9562F")
    draw_motif(canvas, motifs.draw_tree, "#D9622F", -38, 17, 1.25)
    draw_motif(canvas, motifs.draw_tree, "#B93F35", 40, 15, 1.05)
    scatter_motif(canvas, motifs.draw_leaf, leaf_colors, spacing=21)
    scatter_motif(canvas, motifs.draw_leaf, leaf_colors, spacing=7, top=26)
    with canvas.transform_shapes(0, -12, 0.78, degrees=3):
        baby.draw_standing_body(canvas, palette.YELLOW, palette.NAVY, palette.TEAL)
        baby.draw_smiling_head(canvas)
        baby.draw_bobble_hat(canvas, palette.TEAL)


def draw_snowman(canvas: Canvas) -> None:
    motifs.draw_meadow(canvas, "#6C93CF", "#B9CFEE", "#DCE8F8")
    for x, y, scale in ((-38, 14, 1.1), (39, 10, 0.85)):
        with canvas.transform_shapes(x, y, scale), canvas.mirror_shapes():
            canvas.fill_path("M 0 -28 L 6 -18 3.5 -18 8.5 -9 5.5 -9 11 0 0 0", "#2C6E73")
    scatter_motif(canvas, motifs.draw_dot, [palette.WHITE], spacing=10)
    canvas.fill_ellipse(0, 41, 25, 3.6, "#B9CFEE")
    with canvas.mirror_shapes():
        canvas.stroke_path("M 16 12 L 32 0 M 27 3.8 L 28 -2.6", palette.BROWN, 1.4)
    canvas.fill_ellipse(0, 22, 21.5, 20, palette.WHITE)
    canvas.fill_ellipse(0, -9, 16, 15, palette.WHITE)
    for y in (17, 24, 31):
        canvas.fill_circle(0, y, 1.5, palette.NAVY)
    canvas.stroke_path("M -12 3.5 Q 0 10 12 3.5 M 8 6 Q 12 12 11 19", palette.YELLOW, 5)
    with canvas.transform_shapes(0, -12, 0.76, degrees=-6):
        baby.draw_bobble_hat(canvas, palette.BERRY)
        baby.draw_open_eyes(canvas)
        with canvas.mirror_shapes():
            canvas.fill_ellipse(13, 9, 3.4, 2.6, palette.BLUSH)
        canvas.stroke_path("M -4.6 13.4 Q 0 17 4.6 13.4", palette.INK, 1)
        canvas.fill_path("M 0 5.4 L 11 9 0 10.4 Q -3 8 0 5.4", palette.ORANGE)


def draw_booties(canvas: Canvas) -> None:
    canvas.fill_background("#8EC5E8")
    canvas.fill_circle(0, 2, 38, palette.HIGHLIGHT)
    for x, y, scale in ((-31, -37, 1), (33, -33, 0.7), (-34, 48, 1.8), (30, 48, 2)):
        draw_motif(canvas, motifs.draw_cloud, palette.WHITE, x, y, scale)
    canvas.stroke_path("M -50 -26 Q 0 -12 50 -26", palette.BROWN, 0.8)
    for x, degrees in ((-21, 5), (13, -4)):
        with canvas.transform_shapes(x, -19, 1.05, degrees):
            canvas.fill_path(
                "M -9 6 L 9 6 9 21 C 28 20 29 39 14 39 L -2 39 C -13 39 -9 28 -9 20",
                palette.YELLOW,
            )
            canvas.stroke_path("M -6 38 Q 6 40 19 38", palette.CREAM, 3.4)
            for stitch_x, stitch_y in ((-4, 26), (2, 31), (8, 26), (14, 31), (18, 27), (-4, 33)):
                with canvas.transform_shapes(stitch_x, stitch_y):
                    canvas.stroke_path("M -1.1 -.8 L 0 .8 1.1 -.8", "#E5A52E", 0.7)
            canvas.fill_rectangle(-10.5, 0, 10.5, 10, palette.CREAM, 3)
            for rib_x in range(-7, 8, 2):
                canvas.stroke_path(f"M {rib_x} 2.4 L {rib_x} 7.8", "#EEDDBF", 0.6)
            draw_motif(canvas, baby.draw_bow, palette.CORAL, 5, 17, 0.8, degrees=-10)
            canvas.fill_rectangle(-1.5, -6, 1.5, 4, palette.BERRY, 1)
