"""Small, real files for uploads."""

from fractions import Fraction
from io import BytesIO

import av
from hypothesis import strategies as st
from PIL import Image
from pypdf import PdfWriter


def upload_file(client, purpose, content, file_name="file"):
    return client.post("/media", data={"purpose": purpose, "file": (BytesIO(content), file_name)})


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", color="red", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf(page_count=1, **encryption):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if encryption:
        writer.encrypt(**encryption)
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def build_video(seconds=2, metadata=None, rotation=0, container_format="mp4"):
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream("mpeg4", rate=1, width=64, height=48)
        if rotation:
            stream.set_display_rotation(rotation)
        for _ in range(seconds):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 48), "blue"))))
        container.mux(stream.encode())
    return output.getvalue()


def build_voice_note(seconds=2):
    sample_rate = 8000
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream("aac", rate=sample_rate, layout="mono")
        frame = av.AudioFrame("s16", "mono", sample_rate * seconds)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate, frame.pts, frame.time_base = sample_rate, 0, Fraction(1, sample_rate)
        container.mux(stream.encode(frame))
        container.mux(stream.encode())
    return output.getvalue()


@st.composite
def damage_file(draw, content):
    """A Hypothesis strategy for `content` with up to four bytes replaced."""
    byte_by_index = draw(st.dictionaries(st.integers(0, len(content) - 1), st.integers(0, 255), max_size=4))
    return bytes(byte_by_index.get(index, byte) for index, byte in enumerate(content))
