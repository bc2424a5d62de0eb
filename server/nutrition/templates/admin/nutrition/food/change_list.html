{% extends "admin/change_list.html" %}

{% block object-tools-items %}
<li><a href="{% url 'admin:nutrition_food_import' %}">Import a table</a></li>
{{ block.super }}
{% endblock %}
