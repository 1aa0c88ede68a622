{# Wraps each FormField's own template with its label, help text and error. #}
{% from "macros.html" import render_icon with context %}
{% set tag = "fieldset" if field.is_group else "div" %}
{% set aria_attributes = {"aria-describedby": field.id ~ "-notes", "aria-invalid": "true" if error else none} | xmlattr %}
<{{ tag }} class="field {{ 'has-error' if error }}" {{ aria_attributes if field.is_group }}
  {% if field.shown_when %}data-shown-when-name="{{ field.shown_when[0] }}" data-shown-when-value="{{ field.shown_when[1] }}"{% endif %}>
  {% if field.is_group %}
    <legend>{{ field.label }}</legend>
  {% else %}
    <label for="{{ field.id }}">{{ field.label }}</label>
  {% endif %}
  <div id="{{ field.id }}-notes" class="field-notes">
    {% if field.help_text %}<p class="help">{{ field.help_text }}</p>{% endif %}
    {% if error %}<p class="field-error">{{ render_icon("circle-exclamation") }} {{ error }}</p>{% endif %}
  </div>
  {% include field.form_template %}
</{{ tag }}>
