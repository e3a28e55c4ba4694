"""Scenes at home."""

from itertools import cycle

from dev.illustrations import baby, motifs, palette
from dev.illustrations.canvas import Canvas
from dev.illustrations.motifs import draw_motif, scatter_motif


def draw_first_cake(canvas: Canvas) -> None:
    canvas.fill_background("#5B3F7E")
    scatter_motif(canvas, motifs.draw_dot, ["#FBCB5090", "#FFFFFF40"], spacing=13)
    motifs.draw_bunting(canvas)
    canvas.fill_rectangle(-50, 36, 50, 50, "#E98A8F")
    canvas.fill_ellipse(0, 42, 22, 2.4, palette.SHADOW)
    canvas.fill_path("M -4 31 Q -4 39 -14 42 L 14 42 Q 4 39 4 31", "#86C9B0")
    canvas.fill_rectangle(-27, 1, 27, 31, palette.PINK, 3)
    canvas.fill_rectangle(-27, 20, 27, 23, "#EC7F9B")
    canvas.fill_rectangle(-28, -1, 28, 8, palette.CREAM, 5)
    for x, drip_y in zip(range(-24, 25, 8), cycle((8, 11.5))):
        canvas.stroke_path(f"M {x} 5 L {x} {drip_y}", palette.CREAM, 8)
    for x, color in zip(range(-22, 23, 6), cycle((palette.TEAL, palette.CORAL, palette.YELLOW))):
        draw_motif(canvas, motifs.draw_confetti, color, x + 1, 4 + x % 4, 0.7, degrees=x * 23)
    for x in (-21, -12, 12, 21):
        canvas.fill_circle(x, -3, 3, palette.BERRY)
        canvas.fill_circle(x - 1, -4, 0.7, palette.PINK)
    canvas.stroke_path("M -32 31.5 L 32 31.5", palette.MINT, 3)
    for radius in (6.5, 10):
        canvas.fill_circle(0, -22, radius, "#FBCB5028")
    canvas.stroke_path("M -4 -11 L 0 -14.5 0 -2", palette.SKY, 4)
    canvas.fill_path("M 0 -28 C 6 -20 2 -17.5 0 -17.5 C -2 -17.5 -6 -20 0 -28", palette.YELLOW)
    canvas.fill_ellipse(0, -20, 1.1, 1.9, palette.CREAM)


def draw_blocks(canvas: Canvas) -> None:
    motifs.draw_room(canvas, "#F8D9A0", "#C98B5E")
    canvas.fill_ellipse(0, 36, 46, 9.5, "#2F7F86")
    canvas.fill_ellipse(0, 35.5, 41, 7.2, "#49A3A3")
    blocks = (
        (-22.5, 26, 0, palette.CORAL, motifs.draw_star),
        (0, 26, 0, palette.BLUE, motifs.draw_daisy),
        (23, 26, 0, palette.ORANGE, motifs.draw_heart),
        (-11.5, 5, 0, palette.GREEN, motifs.draw_heart),
        (11, 5, 0, "#8C7AD6", motifs.draw_star),
        (0, -17.4, -9, palette.BERRY, motifs.draw_daisy),
    )
    for x, y, degrees, color, motif in blocks:
        with canvas.transform_shapes(x, y, degrees=degrees):
            canvas.fill_rectangle(-10.5, -10.5, 10.5, 10.5, color, 2.6)
            canvas.fill_rectangle(-8, -8, 8, 8, palette.CREAM, 1.8)
            draw_motif(canvas, motif, color, 0, 0.2, 2.4)
    motifs.draw_bunting(canvas)


def draw_stacking_rings(canvas: Canvas) -> None:
    motifs.draw_room(canvas, "#9CCBEA", "#F3DDB8")
    with canvas.transform_shapes(-14, -9, 0.9):
        baby.draw_seated_body(canvas, palette.TEAL)
        with canvas.transform_shapes(0, 0, degrees=7):
            baby.draw_smiling_head(canvas)
    with canvas.transform_shapes(30, 39):
        canvas.fill_ellipse(0, 1.6, 17, 2.4, palette.SHADOW)
        canvas.stroke_path("M -13 0 L 13 0 M 0 0 L 0 -36", palette.WOOD, 3)
        ring_colors = (palette.BERRY, palette.CORAL, palette.YELLOW, palette.GREEN, palette.BLUE)
        for index, color in enumerate(ring_colors):
            x, y = 10.5 - index * 2, -4.6 - index * 6.2
            canvas.stroke_path(f"M {-x} {y} L {x} {y}", color, 6.4)
            canvas.fill_ellipse(0.6 - x, y - 1.2, 1.8, 0.7, "#FFFFFF70")
        canvas.fill_circle(0, -37, 4, palette.ORANGE)


def draw_teddy(canvas: Canvas) -> None:
    fur_color, pad_color = "#C4864F", "#F3D6AC"
    motifs.draw_room(canvas, "#8FBFA0", "#F0C9B0")
    canvas.fill_ellipse(0, 39, 32, 4, palette.SHADOW)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 12 7 Q 21 10 24 18", "#B47643", 10)
    canvas.fill_ellipse(0, 19, 18, 20, fur_color)
    canvas.fill_ellipse(0, 22, 10.5, 12, pad_color)
    with canvas.mirror_shapes(), canvas.transform_shapes(18.5, 31.5, degrees=24):
        canvas.fill_ellipse(0, 0, 8, 9.6, "#B47643")
        canvas.fill_ellipse(0, 2.2, 4.2, 4.4, pad_color)
        for x, y in ((-3.6, -3.8), (0, -5.4), (3.6, -3.8)):
            canvas.fill_circle(x, y, 1.4, pad_color)
    with canvas.transform_shapes(0, -14, degrees=-7):
        with canvas.mirror_shapes():
            canvas.fill_circle(15.5, -14, 7.4, fur_color)
            canvas.fill_circle(15.8, -14.2, 4, pad_color)
        canvas.fill_ellipse(0, 0, 21, 18, fur_color)
        draw_animal_face(canvas, pad_color)
    draw_motif(canvas, baby.draw_bow, palette.BERRY, 1, 6, 1.2)


def draw_animal_face(canvas: Canvas, muzzle_color: str) -> None:
    canvas.fill_ellipse(0, 6.6, 8.4, 6.8, muzzle_color)
    with canvas.transform_shapes(0, -4.4):
        baby.draw_open_eyes(canvas)
    with canvas.mirror_shapes():
        canvas.fill_ellipse(13.5, 5, 3.2, 2.4, palette.BLUSH)
        canvas.fill_path("M 0 2 C 5 2 3 6 0 6.4", palette.INK)
        canvas.stroke_path("M 0 6 C 0 10.4 3.4 10.4 4.2 8.4", palette.INK, 0.75)


def draw_puppy(canvas: Canvas) -> None:
    coat_color, patch_color = "#FFF1DC", "#B9733F"
    motifs.draw_room(canvas, "#F29B88", "#3F7F8C")
    canvas.fill_ellipse(0, 39.5, 30, 3.8, palette.SHADOW)
    canvas.stroke_path("M 16 30 Q 30 27 29 12", patch_color, 4.6)
    with canvas.mirror_shapes():
        canvas.fill_ellipse(13.5, 29.5, 8, 9.5, "#EBD3B2")
        canvas.fill_ellipse(18.5, 37, 6, 3, "#EBD3B2")
        canvas.fill_path("M 0 0 L 11 0 Q 16 18 11 37 L 0 37", coat_color)
        canvas.fill_ellipse(6.6, 37.6, 5.8, 3.4, coat_color)
    canvas.stroke_path("M 0 24 L 0 36.4", "#DDBF98", 1.2)
    canvas.stroke_path("M -11 4.5 Q 0 11 11 4.5", palette.TEAL, 3.4)
    draw_motif(canvas, motifs.draw_heart, palette.YELLOW, 0, 12, 1.4)
    with canvas.transform_shapes(0, -12.5, degrees=9):
        canvas.fill_ellipse(0, 0, 20, 18, coat_color)
        canvas.fill_ellipse(8.6, -3, 6.2, 7.2, "#E2AE78")
        canvas.stroke_path("M 0 10.6 L 0 13", palette.CORAL, 4.4)
        draw_animal_face(canvas, "#FFFFFF00")
        with canvas.mirror_shapes():
            canvas.fill_path("M 9 -17 C 24 -22 34 4 25 8 C 17 11 18 -8 9 -17", patch_color)
    canvas.fill_circle(-33, 37, 6.5, palette.YELLOW)
    draw_motif(canvas, motifs.draw_star, palette.CORAL, -33, 37.2, 1.9, degrees=14)


def draw_cot(canvas: Canvas) -> None:
    motifs.draw_room(canvas, "#3E5C94", "#2B3A6B")
    canvas.fill_circle(0, -20, 27, "#FBCB5020")
    canvas.stroke_path("M 0 -50 L 0 -22 M -18 -36 L -18 -24 M 18 -36 L 18 -26", palette.CREAM, 0.4)
    canvas.stroke_path("M -19 -36 Q 0 -46 19 -36", palette.WOOD, 1.6)
    draw_motif(canvas, motifs.draw_cloud, palette.WHITE, -18, -22, 0.6)
    draw_motif(canvas, motifs.draw_star, palette.PINK, 18, -23, 2.5)
    canvas.fill_path("M 1 -24 C -11 -22 -8 -5 6 -12 C -1 -12 -3 -19 1 -24", palette.YELLOW)
    canvas.fill_ellipse(0, 42, 44, 5, "#7C72CF")
    canvas.fill_rectangle(-33, 25, 33, 32, palette.WHITE, 2)
    for x in range(-25, 26, 10):
        canvas.stroke_path(f"M {x} 2 L {x} 24", "#B98552", 1.5)
    canvas.stroke_path("M -34 2 L 34 2", palette.WOOD, 2.4)
    canvas.fill_ellipse(-19, 24, 12.5, 4, palette.CREAM)
    with canvas.transform_shapes(-17, 15.5, 0.48, degrees=-38):
        baby.draw_sleeping_head(canvas)
    canvas.fill_path("M -13 30 C -12 8 14 13 30 24 L 30 30", "#F58F9F")
    for x, y in ((-4, 23), (5, 20), (12, 25), (20, 24)):
        draw_motif(canvas, motifs.draw_star, palette.CREAM, x, y, 0.8, degrees=x * 9)
    with canvas.mirror_shapes():
        canvas.stroke_path("M 0 32.5 L 34 32.5 M 34 -2 L 34 41", palette.WOOD, 3.2)
        canvas.fill_circle(34, -4, 2.8, palette.WOOD)
