{% extends "admin/base_site.html" %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
  <a href="{{ request.get_full_path }}">{{ opts.verbose_name_plural|capfirst }}</a> &rsaquo; {{ title }}
</div>
{% endblock %}

{% block content %}
<form class="task-form" method="post">
  {% csrf_token %}
  {% for name, value in selection %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
  <p>{{ explanation }}</p>
  <ul>
    {% for name in names %}<li>{{ name }}</li>{% endfor %}
    {% if unlisted_count %}<li><strong>and {{ unlisted_count }} more</strong></li>{% endif %}
  </ul>
  {{ form.as_div }}
  <div class="task-actions">
    <input type="submit" name="confirm" value="{{ title }}" class="default">
    <a href="{{ request.get_full_path }}">Cancel</a>
  </div>
</form>
{% endblock %}
