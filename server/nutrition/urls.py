from django.urls import path

from nutrition.views import FoodCatalogView

urlpatterns = [path("foods", FoodCatalogView.as_view())]
