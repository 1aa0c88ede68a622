{% if field.row_count > 1 %}
  <textarea id="{{ field.id }}" name="{{ field.id }}" rows="{{ field.row_count }}" {{ aria_attributes }}>{{ value or "" }}</textarea>
{% else %}
  <input id="{{ field.id }}" name="{{ field.id }}" value="{{ value or '' }}" inputmode="{{ field.input_mode }}"
         placeholder="{{ field.placeholder }}" autocomplete="off" {{ aria_attributes }}>
{% endif %}
