{% macro render_icon(name) -%}
  <i class="fa-solid fa-{{ name }}" aria-hidden="true"></i>
{%- endmacro %}

{% macro render_notice(tone, icon_name) %}
  <div class="notice notice-{{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">
    {{ render_icon(icon_name) }}
    <div class="notice-body">{{ caller() }}</div>
  </div>
{% endmacro %}

{% macro render_empty_state(icon_class, message) %}
  <div class="empty-state">
    <span class="icon-square"><i class="{{ icon_class }}" aria-hidden="true"></i></span>
    <p>{{ message }}</p>
    {{ caller() }}
  </div>
{% endmacro %}

{# `question` makes page.js ask before submitting. The form is inert until that script has loaded. #}
{% macro render_post_form(action, question=none, warning="") %}
  <form method="post" action="{{ action }}" class="inline-form"
        {% if question %}inert data-confirm-question="{{ question }}" data-confirm-warning="{{ warning }}"{% endif %}>
    {{ csrf_input(request) }}
    {{ caller() }}
  </form>
{% endmacro %}

{% macro render_options(choices, selected_value, empty_label) %}
  <option value="">{{ empty_label }}</option>
  {% for value, label in choices.items() %}
    <option value="{{ value }}" {{ "selected" if value | string == selected_value | string }}>{{ label }}</option>
  {% endfor %}
{% endmacro %}
