{% extends "admin/index.html" %}

{% block content %}
<div class="overview">
  {% for figure in figures %}
  <a href="{{ figure.url }}"{% if figure.needs_attention %} class="needs-attention"{% endif %}>
    <strong>{{ figure.count }}</strong> {{ figure.label }}
  </a>
  {% endfor %}
</div>
{{ block.super }}
{% endblock %}
