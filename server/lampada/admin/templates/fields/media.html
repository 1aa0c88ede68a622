{% from "macros.html" import render_icon %}
{% set file = value if value and value is not string else none %}
<div class="media-field" data-media-field>
  <input type="hidden" name="{{ field.id }}" value="{{ file.name if file }}">
  <div class="media-preview" {{ "hidden" if not file }}>
    {% if field.media_kind == "image" %}
      <img alt="The chosen picture" {% if file %}src="{{ file.url }}"{% endif %} data-media>
    {% else %}
      <{{ field.media_kind }} controls preload="metadata" {% if file %}src="{{ file.url }}"{% endif %} data-media></{{ field.media_kind }}>
    {% endif %}
    <div class="media-caption">
      <span class="help" data-original-name>{{ file.original_name if file }}</span>
      <button type="button" class="text-button" data-remove-media>{{ render_icon("xmark") }} {{ "Replace" if field.required else "Remove" }}</button>
    </div>
  </div>
  {% with choose_label = "Choose a file" %}{% include "fields/uploader.html" %}{% endwith %}
</div>
