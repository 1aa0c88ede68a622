from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from lampada.database import Base

MEDIA_URL_PREFIX = "/media/"


class MediaKind(StrEnum):
    IMAGE = "image"
    AUDIO = "audio"
    VIDEO = "video"


class MediaFile(Base):
    """A file in the media directory. Dimensions and duration are 0 where they do not apply."""

    __tablename__ = "media_files"

    name: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[MediaKind]
    original_name: Mapped[str]
    thumbnail_name: Mapped[str | None]
    width: Mapped[int] = mapped_column(default=0)
    height: Mapped[int] = mapped_column(default=0)
    duration_sec: Mapped[int] = mapped_column(default=0)
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    # False until saved content refers to the file: a form that is still open may yet do so.
    was_referenced: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def url(self) -> str:
        return build_media_url(self.name)

    @property
    def thumbnail_url(self) -> str:
        return build_media_url(self.thumbnail_name or self.name)


def build_media_url(file_name: str) -> str:
    return MEDIA_URL_PREFIX + file_name
