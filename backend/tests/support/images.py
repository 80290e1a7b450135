from io import BytesIO

from PIL import ExifTags, Image

ROTATE_CLOCKWISE = 6


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_sideways_photo(image_format):
    """Return 128 x 64 pixels that display as 64 x 128, with the black half at the top."""
    image = Image.new("RGB", (128, 64), "white")
    image.paste("black", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    return encode_image(image, image_format, exif=exif.tobytes())
