{% extends "content_form.html" %}
{% from "macros.html" import render_icon with context %}

{% block form_end %}
  <div class="notice notice-warning" hidden data-feast-preview="{{ url_for('admin:preview_feast') }}">
    {{ render_icon("calendar-day") }}
    <output class="notice-body"></output>
  </div>
{% endblock %}
