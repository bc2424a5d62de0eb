from django.urls import path

from medications.views import DrugNameListView

urlpatterns = [path("drug-names", DrugNameListView.as_view())]
