"""Builds small media files in memory."""

import io

import av
from PIL import Image

SAMPLE_RATE = 44_100
FRAMES_PER_SECOND = 10
GPS_LOCATION = "+55.7500+037.6200/"


def build_image(image_format="JPEG", size=(60, 40), mode="RGB", color="red", **save_options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()


def write_silence(container, stream, duration_sec):
    samples_per_frame = SAMPLE_RATE // FRAMES_PER_SECOND
    for first_sample in range(0, SAMPLE_RATE * duration_sec, samples_per_frame):
        frame = av.AudioFrame("s16", "mono", samples_per_frame)
        frame.planes[0].update(bytes(frame.planes[0].buffer_size))
        frame.sample_rate = SAMPLE_RATE
        frame.pts = first_sample
        container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def build_audio(container_format="mp3", codec="mp3", duration_sec=3, **container_options):
    output = io.BytesIO()
    with av.open(output, "w", container_format, container_options=container_options) as container:
        write_silence(
            container, container.add_stream(codec, SAMPLE_RATE, layout="mono"), duration_sec
        )
    return output.getvalue()


def build_video(path, codec="h264", audio_codec="aac", duration_sec=3, rotation=0):
    """Returns a 64 x 48 video in the container that the suffix of `path` names."""
    with av.open(str(path), "w", container_options={"movflags": "faststart"}) as container:
        container.metadata["location"] = GPS_LOCATION
        stream = container.add_stream(codec, FRAMES_PER_SECOND, width=64, height=48)
        stream.cctx.pix_fmt = "yuvj420p" if codec == "mjpeg" else "yuv420p"
        stream.set_display_rotation(rotation)
        audio_stream = audio_codec and container.add_stream(audio_codec, SAMPLE_RATE)
        for _ in range(duration_sec * FRAMES_PER_SECOND):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.effect_noise((64, 48), 64))))
        container.mux(stream.encode(None))
        if audio_stream:
            write_silence(container, audio_stream, duration_sec)
    return path.read_bytes()
