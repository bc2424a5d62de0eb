from django.urls import path

from recipes.views import RecipeListView

urlpatterns = [path("recipes", RecipeListView.as_view())]
