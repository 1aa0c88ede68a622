{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_notice with context %}

{% block title %}{{ view.get_row_title(raw_obj) if raw_obj else view.add_label }}{% endblock %}
{% block description %}{{ view.description if view.is_singleton }}{% endblock %}

{% block back_link %}
  {% if not view.is_singleton %}
    <a class="back-link" href="{{ url_for('admin:list', key=view.key) }}">{{ render_icon("arrow-left") }} {{ view.menu_label }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if errors %}
    {% call render_notice("error", "circle-exclamation") %}
      {{ errors.revision or "Not saved yet. Correct what is marked in red, then save again." }}
    {% endcall %}
  {% endif %}
  <form method="post" class="card form" novalidate data-content-form {{ "data-is-unsaved" if errors }}>
    {{ csrf_input(request) }}
    {% if raw_obj %}
      <input type="hidden" name="revision" value="{{ request.state.form_revision or view.compute_revision(raw_obj) }}">
    {% endif %}
    {{ form_body }}
    <div class="form-footer">
      <p class="field-error" role="alert" hidden data-save-error="loggedOut">
        Not saved yet: you were logged out.
        <a href="{{ url_for('admin:index') }}" target="_blank">Log in again in a new tab</a>, then come back and press Save.
      </p>
      <p class="field-error" role="alert" hidden data-save-error="deleted">
        Not saved: this was deleted in another window. Copy what you need before you leave.
      </p>
      <p class="field-error" role="alert" hidden data-save-error="unreachable">
        Not saved yet: the server cannot be reached. Keep this page open and press Save again in a minute.
      </p>
      <button class="button button-primary" {% if view.is_singleton %}name="_continue_editing"{% endif %} data-save-button>
        {{ render_icon("check") }} Save
      </button>
      {% if not raw_obj %}
        <button class="button" name="_add_another" data-save-button>Save and add another</button>
      {% endif %}
      <span class="help" hidden data-upload-hint>You can save when the upload has finished.</span>
    </div>
  </form>
{% endblock %}
