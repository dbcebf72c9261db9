"""Videos and voice notes are remuxed to MP4 without re-encoding, which drops location and other metadata."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.video.stream import VideoStream

from ortak.errors import InvalidInputError
from ortak.media.processing.images import MAX_MEGAPIXELS, save_image
from ortak.media.processing.result import DamagedFileError, ProcessedFile
from ortak.media.purposes import Purpose

POSTER_SIDE = 960
# A recorder that is stopped at the limit writes a few more frames.
DURATION_TOLERANCE_SECONDS = 0.5
MP4_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")


def process_video(path: Path, purpose: Purpose) -> ProcessedFile | None:
    if not _is_mp4_container(path):
        return None
    with _open_container(path, "video/mp4") as source:
        if not source.streams.video:
            return None
        video = source.streams.video[0]
        if video.cctx is None or video.cctx.width * video.cctx.height > MAX_MEGAPIXELS * 1_000_000:
            return None
        output_path = path.with_name("video")
        duration = _remux_streams(source, [video, *source.streams.audio[:1]], output_path, purpose)
        source.seek(0)
        frame = next(source.decode(video))
        image = frame.to_image().rotate(frame.rotation, expand=True)
    poster = save_image(image, path.with_name("thumbnail"), POSTER_SIDE)
    return ProcessedFile(output_path, "video/mp4", image.width, image.height, duration, poster)


def process_audio(path: Path, purpose: Purpose) -> ProcessedFile | None:
    if not _is_mp4_container(path):
        return None
    with _open_container(path, "audio/mp4") as source:
        if source.streams.video or not source.streams.audio:
            return None
        output_path = path.with_name("audio")
        duration = _remux_streams(source, [source.streams.audio[0]], output_path, purpose)
    return ProcessedFile(output_path, "audio/mp4", duration_seconds=duration)


def _is_mp4_container(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(8)[4:] in MP4_BOX_TYPES


@contextmanager
def _open_container(path: Path, mime_type: str) -> Iterator[InputContainer]:
    try:
        # Naming the demuxer keeps FFmpeg from following playlists or other references in the file.
        with av.open(str(path), "r", format="mp4") as container:
            if not container.streams:
                raise DamagedFileError(mime_type)
            yield container
    except (av.FFmpegError, StopIteration, ValueError) as error:
        raise DamagedFileError(mime_type) from error


def _remux_streams(
    source: InputContainer, streams: list[VideoStream | AudioStream], output_path: Path, purpose: Purpose
) -> float:
    """Copy `streams` to `output_path` and return their duration, measured from the packets."""
    duration = 0.0
    with av.open(str(output_path), "w", format="mp4", options={"movflags": "faststart"}) as output:
        output_streams = {stream.index: output.add_stream_from_template(stream) for stream in streams}
        for packet in source.demux(*streams):
            if packet.dts is None or packet.pts is None or packet.time_base is None:
                continue
            duration = max(duration, float((packet.pts + (packet.duration or 0)) * packet.time_base))
            _check_duration(duration, purpose.max_duration_seconds)
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)
    if duration == 0:
        raise ValueError("The recording has no packets.")
    return round(duration, 2)


def _check_duration(duration: float, limit: int | None) -> None:
    if limit is not None and duration > limit + DURATION_TOLERANCE_SECONDS:
        raise InvalidInputError(
            "recording_too_long", f"The recording exceeds {limit} seconds.", details={"limit": limit}
        )
