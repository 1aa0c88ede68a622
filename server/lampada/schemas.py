from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ResponseSchema(BaseModel):
    """Serializes snake_case attributes as camelCase JSON fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class ErrorResponse(ResponseSchema):
    detail: str


class FieldError(ResponseSchema):
    loc: list[str | int]
    msg: str
    type: str


class ValidationErrorResponse(ResponseSchema):
    detail: list[FieldError]
