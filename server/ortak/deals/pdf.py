"""Lays the negotiation record out on A4. Lengths are in millimetres."""

from pathlib import Path
from typing import NamedTuple

from anyascii import anyascii
from fpdf import FPDF

from ortak.deals.parts import Block, LabelledText, Party, RecordContent

FONTS_DIRECTORY = Path(__file__).with_name("fonts")
MARGIN = 18
ASIDE_WIDTH = 44
GUTTER = 4
FACT_COLUMN_COUNT = 5
HIGHLIGHTED_FACT_COLUMN_COUNT = 3
# A block or a row of facts that would start in less space than this starts on the next page.
MIN_BLOCK_HEIGHT = 28
MIN_ROW_HEIGHT = 16

TEXT_COLOR = "#0F172A"
MUTED_COLOR = "#5B6B82"
BORDER_COLOR = "#E2E8F0"
PRIMARY_COLOR = "#CF4408"
SECONDARY_COLOR = "#0F766E"
SUCCESS_COLOR = "#047857"


class Style(NamedTuple):
    weight: str
    size: float
    color: str


TITLE = Style("B", 20, TEXT_COLOR)
SECTION = Style("B", 12, PRIMARY_COLOR)
HEADING = Style("B", 10.5, TEXT_COLOR)
HIGHLIGHTED_HEADING = Style("B", 12, SUCCESS_COLOR)
BODY = Style("", 9.5, TEXT_COLOR)
LABEL = Style("", 8, MUTED_COLOR)


def render_record(content: RecordContent) -> bytes:
    document = RecordDocument(content)
    document.draw_title()
    document.draw_parties(content.parties)
    for section_title, blocks in content.blocks_by_section.items():
        document.draw_section(section_title, blocks)
    return bytes(document.output())


class RecordDocument(FPDF):
    def __init__(self, content: RecordContent) -> None:
        super().__init__(format="A4")
        self.content = content
        self.add_font("Inter", "", FONTS_DIRECTORY / "Inter-Regular.ttf")
        self.add_font("Inter", "B", FONTS_DIRECTORY / "Inter-Bold.ttf")
        self.set_title(f"{content.title}. {content.subtitle}")
        self.set_lang(content.language)
        self.set_margin(MARGIN)
        self.set_auto_page_break(True, margin=MARGIN + 4)
        self.c_margin = 0
        # fpdf replaces this marker with the page count, so it must be one that members' text cannot hold.
        self.alias_nb_pages("\u200b\u200b\u200b")
        self.add_page()

    def footer(self) -> None:
        self.set_y(-MARGIN)
        self._set_style(LABEL)
        self.cell(self.epw - ASIDE_WIDTH, text=self.content.footer)
        self.cell(ASIDE_WIDTH, text=f"{self.page_no()} / {self.str_alias_nb_pages}", align="R")

    def draw_title(self) -> None:
        self._draw_logo()
        self._write_text(self.content.title, TITLE)
        self._write_text(self.content.subtitle, BODY._replace(color=MUTED_COLOR))
        self.ln(6)

    def draw_parties(self, parties: list[Party]) -> None:
        self._draw_columns(
            [[(party.role, LABEL), (party.name, HEADING), (party.details, BODY)] for party in parties], len(parties)
        )

    def draw_section(self, title: str, blocks: list[Block]) -> None:
        self.ln(5)
        self._require_space(MIN_BLOCK_HEIGHT + 10)
        self._write_text(title, SECTION)
        for block in blocks:
            self._draw_block(block)

    def _draw_block(self, block: Block) -> None:
        self._require_space(MIN_BLOCK_HEIGHT)
        self._draw_rule(SUCCESS_COLOR if block.is_highlighted else BORDER_COLOR)
        top = self.y
        self._write_text(block.aside, LABEL, x=self.w - MARGIN - ASIDE_WIDTH, width=ASIDE_WIDTH, align="R")
        self.set_y(top)
        self._write_text(
            block.heading, HIGHLIGHTED_HEADING if block.is_highlighted else HEADING, width=self.epw - ASIDE_WIDTH
        )
        if block.is_highlighted:
            self._draw_facts(block.facts, HEADING, HIGHLIGHTED_FACT_COLUMN_COUNT)
        else:
            self._draw_facts(block.facts, BODY, FACT_COLUMN_COUNT)
        for label, text in block.paragraphs:
            self.ln(1)
            self._write_text(label, LABEL)
            self._write_text(text, BODY)

    def _draw_facts(self, facts: list[LabelledText], value_style: Style, column_count: int) -> None:
        for start in range(0, len(facts), column_count):
            self.ln(1)
            row = facts[start : start + column_count]
            self._draw_columns([[(label, LABEL), (value, value_style)] for label, value in row], column_count)

    def _draw_columns(self, columns: list[list[tuple[str, Style]]], column_count: int) -> None:
        self._require_space(MIN_ROW_HEIGHT)
        width = self.epw / column_count
        top = bottom = self.y
        # A row stays on one page, so that its columns start at the same height.
        self.set_auto_page_break(False, margin=self.b_margin)
        for index, texts in enumerate(columns):
            self.set_y(top)
            for text, style in texts:
                self._write_text(text, style, x=MARGIN + index * width, width=width - GUTTER)
            bottom = max(bottom, self.y)
        self.set_auto_page_break(True, margin=self.b_margin)
        self.set_y(bottom)

    def _write_text(self, text: str, style: Style, *, x: float = MARGIN, width: float = 0, align: str = "L") -> None:
        if not text:
            return
        self._set_style(style)
        self.set_x(x)
        self.multi_cell(
            width, self.font_size * 1.4, self._replace_missing_glyphs(text), align=align, new_x="LMARGIN", new_y="NEXT"
        )

    def _replace_missing_glyphs(self, text: str) -> str:
        """Spell out what Inter cannot draw, such as an emoji, which would otherwise vanish from the record."""
        glyphs = self.current_font.cmap  # type: ignore[union-attr]
        return "".join(
            char if char == "\n" or ord(char) in glyphs else anyascii(char) for char in text.replace("\t", " ")
        )

    def _set_style(self, style: Style) -> None:
        self.set_font("Inter", style.weight, style.size)
        self.set_text_color(style.color)

    def _require_space(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def _draw_rule(self, color: str) -> None:
        self.ln(2)
        self.set_draw_color(color)
        self.set_line_width(0.3)
        self.line(MARGIN, self.y, self.w - MARGIN, self.y)
        self.ln(2)

    def _draw_logo(self) -> None:
        radius = 4
        center_y = MARGIN + radius + 1
        self.set_line_width(1.2)
        for center_x, color in (
            (self.w - MARGIN - 2 * radius, PRIMARY_COLOR),
            (self.w - MARGIN - radius, SECONDARY_COLOR),
        ):
            self.set_draw_color(color)
            corners = ((0, -radius), (radius, 0), (0, radius), (-radius, 0))
            self.polygon([(center_x + dx, center_y + dy) for dx, dy in corners])
