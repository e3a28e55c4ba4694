from fastapi import APIRouter

router = APIRouter(tags=["record book"])
