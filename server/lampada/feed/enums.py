from enum import StrEnum


class CalendarStyle(StrEnum):
    JULIAN = "julian"
    REVISED_JULIAN = "revised_julian"


class ArticleSection(StrEnum):
    HISTORY = "history"
    DESTROYED_CHURCH = "destroyed_church"
    MIRACLES = "miracles"
    HOLY_OBJECTS = "holy_objects"


class TrackCollection(StrEnum):
    PRAYER = "prayer"
    CHOIR = "choir"


class FeastRule(StrEnum):
    FIXED = "fixed"
    EASTER_OFFSET = "easter_offset"
