from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from common.content import build_content_response
from medications.drug_list import list_drug_names
from medications.serializers import DrugNameListSerializer


class DrugNameListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listDrugNames", responses=DrugNameListSerializer)
    def get(self, request: Request) -> HttpResponse:
        return build_content_response(
            request, cache_key="drug-names", build_data=lambda: {"drugs": list_drug_names()}
        )
