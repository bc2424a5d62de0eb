{% extends "admin/base_site.html" %}
{% load static %}

{% block responsive %}
{{ block.super }}
<link rel="stylesheet" href="{% static 'coach_console/admin.css' %}">
{% endblock %}
