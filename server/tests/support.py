"""Factories and helpers that the tests of every app share."""

import json
from uuid import uuid4

from django.conf import settings
from rest_framework.test import APIClient

from accounts.models import User
from accounts.services.profiles import update_profile
from accounts.services.sessions import create_session
from common.discovery import import_feature_modules
from sync.registry import get_record_type
from sync.services import save_records

ONBOARDING_ANSWERS = {
    "condition": "type2",
    "birth_year": 1965,
    "sex": "female",
    "height_cm": 165.0,
    "start_weight_kg": 100.0,
}

COACH_PATH_PREFIXES = ("/members", "/saved-replies")


class JSONClient(APIClient):
    default_format = "json"


def read_contract(file_name):
    return json.loads((settings.BASE_DIR / "contracts" / file_name).read_text())


def create_user(**fields):
    """Create a user who has not onboarded."""
    return User.objects.create_user(**{"email": f"{uuid4().hex}@example.com", **fields})


def create_member(**fields):
    """Create an onboarded member who enrolled today."""
    return update_profile(user=create_user(), changes={**ONBOARDING_ANSWERS, **fields})


def create_coach(**fields):
    return create_user(**{"role": "coach", "display_name": "Priya", **fields})


def create_client(user):
    """Return a client signed in as user on a new device. Its token is in `client.token`."""
    client = JSONClient()
    client.token = create_session(user=user)
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.token}")
    return client


def get_record_example(collection):
    """Return valid wire fields from RECORD_EXAMPLES in the owning app's tests/examples.py."""
    for module in import_feature_modules("tests.examples"):
        if collection in module.RECORD_EXAMPLES:
            return dict(module.RECORD_EXAMPLES[collection])
    raise LookupError(f"no tests/examples.py has RECORD_EXAMPLES[{collection!r}]")


def create_record(member, collection, **fields):
    """Save the collection's example, with wire (camelCase) fields laid over it."""
    data = {**get_record_example(collection), **fields}
    return save_records(member=member, record_type=get_record_type(collection), items=[data])[0]


def build_operation(collection, record_id, data=None, **fields):
    """Return a /sync operation: an upsert of data, or a deletion if data is None."""
    return {
        "collection": collection,
        "id": record_id,
        "action": "delete" if data is None else "upsert",
        "version": str(uuid4()),
        "modifiedAt": "2026-01-12T08:00:00.000Z",
        "data": data,
        **fields,
    }


def push_operations(client, *operations, **fields):
    """POST /sync and return the response body."""
    response = client.post("/sync", {"operations": operations, **fields})
    assert response.status_code == 200, response.content
    return response.json()
