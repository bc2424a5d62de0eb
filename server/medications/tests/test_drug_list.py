import pytest

from medications.drug_list import resolve_drug_classes
from medications.serializers import DrugNameListSerializer
from tests.support import read_contract


@pytest.mark.parametrize("case", read_contract("drug_class_cases.json"), ids=str)
def test_resolves_drug_classes(case):
    assert resolve_drug_classes(name=case["name"], kind=case["kind"]) == case["expectedClasses"]


def test_serves_at_least_400_names(member_client):
    assert len(member_client.get("/drug-names").json()["drugs"]) >= 400


def test_every_entry_has_a_known_kind_and_class(member_client):
    serializer = DrugNameListSerializer(data=member_client.get("/drug-names").json())

    assert serializer.is_valid(), serializer.errors


def test_unchanged_list_is_not_sent_again(member_client):
    etag = member_client.get("/drug-names")["ETag"]

    assert member_client.get("/drug-names", HTTP_IF_NONE_MATCH=etag).status_code == 304


def test_requires_a_session(anonymous_client):
    assert anonymous_client.get("/drug-names").status_code == 401
