{% extends "admin/base_site.html" %}

{% block breadcrumbs %}
<div class="breadcrumbs">
  <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
  <a href="{% url 'admin:nutrition_food_changelist' %}">Foods</a> &rsaquo; {{ title }}
</div>
{% endblock %}

{% block content %}
{% if summary %}
<p>Nothing is saved yet. This file has {{ summary }}. To import it, go back to the form's tab.</p>
<table>
  <thead><tr><th>Food</th><th>Region</th><th>Members will see</th><th>Effect</th></tr></thead>
  {% for food, serving in rows %}
  <tr>
    <td>{{ food.name }}</td><td>{{ food.get_region_display }}</td><td>{{ serving }}</td>
    <td>{{ food.id|yesno:"Corrected,New" }}</td>
  </tr>
  {% endfor %}
</table>
{% if unlisted_count %}<p>And {{ unlisted_count }} more.</p>{% endif %}
{% else %}
<form class="task-form" method="post" enctype="multipart/form-data">
  {% csrf_token %}
  {% if error_lines %}
  <div class="errornote" role="alert">
    Nothing was imported.{% for line in error_lines %}<br>{{ line }}{% endfor %}
  </div>
  {% endif %}
  <p>
    The file needs the columns <code>name</code>, <code>serving_g</code>, <code>kcal</code>,
    <code>carbs_g</code>, <code>protein_g</code> and <code>fat_g</code>. A row with the region and
    name of a stored food corrects it. One error imports nothing.
  </p>
  {{ form.as_div }}
  <div class="task-actions">
    <input type="submit" value="Preview in a new tab" formtarget="_blank">
    <input type="submit" name="save" value="Import" class="default">
  </div>
</form>
{% endif %}
{% endblock %}
