from fastapi import APIRouter
from sqlalchemy import select

from lampada.database import Database
from lampada.schemas import ErrorResponse, ResponseSchema

router = APIRouter()


class Health(ResponseSchema):
    status: str


@router.get("/health", operation_id="getHealth", responses={503: {"model": ErrorResponse}})
async def get_health(database: Database) -> Health:
    """Succeeds when the worker can query the database."""
    await database.execute(select(1))
    return Health(status="ok")
