{% from "macros.html" import render_options %}
<select id="{{ field.id }}" name="{{ field.id }}" {{ aria_attributes }}>
  {{ render_options(field.choices, value, field.empty_label) }}
</select>
