import pytest
from PIL import Image

from rappo.documents import decoding
from tests.support.images import encode_image


@pytest.fixture(autouse=True)
def small_limits(monkeypatch):
    monkeypatch.setattr(decoding, "MAX_DECODED_PIXEL_COUNT", 100 * 100)
    monkeypatch.setattr(decoding, "STRIP_PIXEL_COUNT", 1000)


@pytest.fixture
def converted_heights(monkeypatch):
    """The height of each image that `Image.convert` copies."""
    heights = []
    convert_image = Image.Image.convert

    def record_height(image, *arguments):
        heights.append(image.height)
        return convert_image(image, *arguments)

    monkeypatch.setattr(Image.Image, "convert", record_height)
    return heights


def test_strips_join_to_the_reduced_image():
    image = Image.radial_gradient("L").convert("RGB")

    decoded_image = decoding.open_image(encode_image(image, "PNG"))

    assert decoded_image.tobytes() == image.reduce(3).tobytes()


@pytest.mark.parametrize("image_format", ["PNG", "HEIF"])
def test_transparent_image_is_never_converted_whole(converted_heights, image_format):
    image = Image.new("RGBA", (256, 256))

    decoding.open_image(encode_image(image, image_format))

    assert max(converted_heights) < image.height


@pytest.mark.parametrize("image_format", decoding.IMAGE_FORMATS)
def test_plain_image_at_the_memory_limit_is_decoded(monkeypatch, image_format):
    monkeypatch.setattr(decoding, "MAX_DECODING_BYTES", 5 * 64 * 64)
    data = encode_image(Image.new("RGB", (64, 64)), image_format)

    assert decoding.open_image(data).size == (64, 64)


@pytest.mark.parametrize(
    ("image_format", "mode", "options"),
    [
        pytest.param("JPEG", "RGB", {"progressive": True}, id="progressive"),
        pytest.param("HEIF", "RGBA", {}, id="transparent"),
        pytest.param("HEIF", "RGB", {"chroma": 444}, id="full_chroma"),
        pytest.param("HEIF", "I;16", {}, id="10_bit"),
    ],
)
def test_costlier_encoding_exceeds_the_memory_limit(monkeypatch, image_format, mode, options):
    monkeypatch.setattr(decoding, "MAX_DECODING_BYTES", 5 * 64 * 64)
    data = encode_image(Image.new(mode, (64, 64)), image_format, **options)

    with pytest.raises(decoding.UnreadableDocumentError, match="too_large"):
        decoding.open_image(data)
