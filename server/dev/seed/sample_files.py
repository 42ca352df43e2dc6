from io import BytesIO
from pathlib import Path


def render_sample_file(file_name: str) -> bytes:
    """Return a one-page PDF or a PNG, according to the extension of `file_name`."""
    # The API and the workers load this module too, and do not need Pillow.
    from dev.seed.sample_images import draw_document, draw_picture

    path = Path(file_name)
    image = draw_document(path.stem.replace("-", " ")) if path.suffix == ".pdf" else draw_picture()
    content = BytesIO()
    image.save(content, path.suffix.removeprefix("."))
    return content.getvalue()
