{% from "macros.html" import render_icon %}

{% macro render_row(row) %}
  <div class="input-row" data-row>
    {% for column in field.columns %}
      <label>
        <span class="{{ 'help' if loop.length > 1 else 'visually-hidden' }}">{{ column.label }}</span>
        <input name="{{ field.id }}.{{ column.name }}" value="{{ row[column.name] }}" inputmode="{{ column.input_mode }}"
               placeholder="{{ column.placeholder }}" autocomplete="off">
      </label>
    {% endfor %}
    <button type="button" class="icon-button" title="Remove" aria-label="Remove this line" data-remove-row>{{ render_icon("xmark") }}</button>
  </div>
{% endmacro %}

<div class="input-rows" data-rows-field>
  {% for row in value or [{}] %}{{ render_row(row) }}{% endfor %}
  <template>{{ render_row({}) }}</template>
  <button type="button" class="text-button" data-add-row>{{ render_icon("plus") }} {{ field.add_label }}</button>
</div>
