from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lampada.database import Base, RandomIdMixin


class Editor(RandomIdMixin, Base):
    __tablename__ = "editors"

    username: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]


class LoginSession(Base):
    """Stored on the server, so that logout and password reset revoke a copied cookie too."""

    __tablename__ = "login_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    editor_id: Mapped[str] = mapped_column(ForeignKey(Editor.id, ondelete="CASCADE"))
    expires_at: Mapped[datetime]
