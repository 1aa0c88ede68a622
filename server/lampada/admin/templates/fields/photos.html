{% from "macros.html" import render_icon %}

{% macro render_photo_action(action, icon_name, label) %}
  <button type="button" class="icon-button" title="{{ label }}" aria-label="{{ label }}" data-action="{{ action }}">{{ render_icon(icon_name) }}</button>
{% endmacro %}

<div class="media-field" data-photos-field>
  <input type="hidden" name="{{ field.id }}" value="{{ field.serialize_items(value) }}">
  {% with choose_label = "Add photos", allows_many_files = true %}{% include "fields/uploader.html" %}{% endwith %}
  <ol class="photo-grid"></ol>
  <template>
    <li class="photo-card">
      <img alt="" loading="lazy">
      <span class="badge badge-warning cover-badge">{{ render_icon("star") }} Cover</span>
      <input aria-label="Caption" placeholder="Caption" maxlength="{{ field.max_caption_length }}" autocomplete="off">
      <div class="photo-actions">
        {{ render_photo_action("moveEarlier", "arrow-left", "Move earlier") }}
        {{ render_photo_action("moveLater", "arrow-right", "Move later") }}
        {{ render_photo_action("makeCover", "star", "Make this the cover") }}
        {{ render_photo_action("toggleRemoved", "trash-can", "Remove this photo") }}
      </div>
      <div class="photo-removed">
        <span class="help">Removed when you save</span>
        <button type="button" class="text-button" data-action="toggleRemoved">{{ render_icon("rotate-left") }} Keep it</button>
      </div>
    </li>
  </template>
</div>
