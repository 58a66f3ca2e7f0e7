"""Write assets/fonts: Inter plus the sharp and flat signs that it lacks, drawn for each weight.

A system fallback font draws them thin beside a bold letter, and with different widths on each
platform. Run from the project root with fontTools installed: python3 scripts/build_fonts.py
"""

from pathlib import Path
from shutil import copyfile

from fontTools.pens.ttGlyphPen import TTGlyphPen
from fontTools.ttLib import TTFont

SOURCE_DIRECTORY = Path("node_modules/@expo-google-fonts/inter")
OUTPUT_DIRECTORY = Path("assets/fonts")

# All lengths are font units: 2,048 to the em, with capitals 1,490 high.
STEM_WIDTHS_BY_WEIGHT = {"400Regular": 125, "600SemiBold": 170, "700Bold": 195}
SIDE_BEARING = 70
GLYPH_TOP = 1540


def draw_bar(pen, left, bottom, width, height, rise=0):
    """Draw a clockwise parallelogram whose right edge is `rise` above its left edge."""
    pen.moveTo((left, bottom))
    pen.lineTo((left, bottom + height))
    pen.lineTo((left + width, bottom + height + rise))
    pen.lineTo((left + width, bottom + rise))
    pen.closePath()


def draw_sharp(pen, stem_width):
    """Draw U+266F and return its ink width."""
    overhang, gap, stem_height = 135, 235, 1500
    width = 2 * (overhang + stem_width) + gap
    bar_height = stem_width + 45
    draw_bar(pen, SIDE_BEARING + overhang, -50, stem_width, stem_height)
    right_stem_left = SIDE_BEARING + overhang + stem_width + gap
    draw_bar(pen, right_stem_left, GLYPH_TOP - stem_height, stem_width, stem_height)
    for center in (365, 905):
        draw_bar(pen, SIDE_BEARING, center - bar_height // 2, width, bar_height, rise=220)
    return width


def draw_flat(pen, stem_width):
    """Draw U+266D and return its ink width."""
    left = SIDE_BEARING + 40
    stem_right = left + stem_width
    right = stem_right + 430 + stem_width
    counter_right = right - stem_width - 25
    counter_top = 940 - stem_width

    pen.moveTo((left, -20))
    pen.lineTo((left, GLYPH_TOP))
    pen.lineTo((stem_right, GLYPH_TOP))
    pen.lineTo((stem_right, 810))
    pen.qCurveTo((stem_right + 130, 940), (right - 290, 940))
    pen.qCurveTo((right, 940), (right, 650))
    pen.qCurveTo((right, 300), (stem_right - 30, -20))
    pen.closePath()

    pen.moveTo((stem_right, stem_width + 30))
    pen.qCurveTo((counter_right, 420), (counter_right, counter_top - 150))
    pen.qCurveTo((counter_right, counter_top), (counter_right - 150, counter_top))
    pen.qCurveTo((stem_right + 110, counter_top), (stem_right, counter_top - 140))
    pen.closePath()
    return right - SIDE_BEARING


def add_glyph(font, character, draw_glyph, stem_width):
    pen = TTGlyphPen(None)
    ink_width = draw_glyph(pen, stem_width)
    glyph = pen.glyph()
    glyph_name = f"uni{ord(character):04X}"
    font["glyf"][glyph_name] = glyph
    glyph.recalcBounds(font["glyf"])
    font["hmtx"][glyph_name] = (ink_width + 2 * SIDE_BEARING, glyph.xMin)
    for table in font["cmap"].tables:
        table.cmap[ord(character)] = glyph_name


def build_fonts():
    for weight, stem_width in STEM_WIDTHS_BY_WEIGHT.items():
        file_name = f"Inter_{weight}.ttf"
        font = TTFont(SOURCE_DIRECTORY / weight / file_name, recalcTimestamp=False)
        add_glyph(font, "♯", draw_sharp, stem_width)
        add_glyph(font, "♭", draw_flat, stem_width)
        font.save(OUTPUT_DIRECTORY / file_name)
    copyfile(SOURCE_DIRECTORY / "LICENSE_FONT", OUTPUT_DIRECTORY / "OFL.txt")


if __name__ == "__main__":
    build_fonts()
