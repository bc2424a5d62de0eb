{% extends "admin/login.html" %}

{% block content %}
{% for error in form.non_field_errors %}<p class="errornote" role="alert">{{ error }}</p>{% endfor %}
<div id="content-main">
  <form action="{{ app_path }}" method="post" id="login-form">
    {% csrf_token %}
    {% for field in form %}
    <div class="form-row">{{ field.errors }} {{ field.label_tag }} {{ field }}</div>
    {% endfor %}
    <input type="hidden" name="next" value="{{ next }}">
    <div class="submit-row"><input type="submit" value="Sign in"></div>
  </form>
</div>
{% endblock %}
