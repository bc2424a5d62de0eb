from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from common.content import build_content_response
from recipes.selectors import select_recipes
from recipes.serializers import RecipeCollectionSerializer


class RecipeListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="listRecipes", responses=RecipeCollectionSerializer)
    def get(self, request: Request) -> HttpResponse:
        """List the recipes of every region, so that a plan survives a change of region."""
        return build_content_response(
            request,
            cache_key="recipes",
            build_data=lambda: RecipeCollectionSerializer({"recipes": select_recipes()}).data,
        )
