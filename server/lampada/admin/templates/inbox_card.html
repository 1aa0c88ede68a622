{% from "macros.html" import render_icon, render_notice, render_post_form with context %}
{% set received_at = prayer_request.received_at.astimezone(time_zone) %}
{% set last_day = compute_last_day(prayer_request) %}

{% macro render_badge(tone, icon_name, label) %}
  <span class="badge badge-{{ tone }}">{{ render_icon(icon_name) }} {{ label }}</span>
{% endmacro %}

{% macro render_action(route_name, icon_name, label, question=none) %}
  {% call render_post_form(url_for(route_name).replace(query=request.url.query), question, "Its names are erased and will not be read. This cannot be undone.") %}
    <button class="text-button" name="request_id" value="{{ prayer_request.id }}">{{ render_icon(icon_name) }} {{ label }}</button>
  {% endcall %}
{% endmacro %}

<article class="card request-card" aria-label="Request {{ prayer_request.id }}">
  <div class="section-header">
    <h3 class="eyebrow kind-{{ prayer_request.kind }}">{% include "art/cross.svg" %}For {{ prayer_request.kind }}</h3>
    {% if not prayer_request.erased_at %}
      <div class="badges">
        {% if prayer_request.delivery_state == "delivered" %}
          {{ render_badge("success", "check", "E-mailed") }}
        {% elif prayer_request.delivery_state == "failed" %}
          {{ render_badge("error", "circle-exclamation", "E-mail refused") }}
        {% elif prayer_request.last_error %}
          {{ render_badge("error", "rotate", "E-mail failed, trying again") }}
        {% else %}
          {{ render_badge("warning", "clock", "Sending e-mail") }}
        {% endif %}
        {{ render_badge("success", "check", "Printed") if prayer_request.printed_at else render_badge("warning", "print", "Not printed") }}
      </div>
    {% endif %}
  </div>

  {% if prayer_request.erased_at %}
    <p class="muted">The names were erased on {{ prayer_request.erased_at.astimezone(time_zone) | format_date }}.</p>
  {% else %}
    <ul class="name-list">
      {% for name in prayer_request.names %}<li dir="auto">{{ name }}</li>{% endfor %}
    </ul>
  {% endif %}
  {% if prayer_request.note %}<p class="request-note" dir="auto">{{ prayer_request.note }}</p>{% endif %}
  {% if prayer_request.last_error %}<p class="field-error">{{ prayer_request.last_error }}</p>{% endif %}

  {% if prayer_request.duration_days is none %}
    {% call render_notice("warning", "circle-question") %}
      <p>“<bdi>{{ prayer_request.service_type }}</bdi>” is not one of your request types.</p>
      {% call render_post_form(url_for("admin:set_duration").replace(query=request.url.query)) %}
        <input type="hidden" name="service_type" value="{{ prayer_request.service_type }}">
        <label class="button-row">Days to read the names
          <input type="number" name="duration_days" min="1" max="{{ max_duration_days }}" class="short-input" required>
        </label>
        <button class="button">Save</button>
      {% endcall %}
    {% endcall %}
  {% endif %}

  <div class="section-header">
    <p class="help">
      <strong><bdi>{{ prayer_request.service_type }}</bdi></strong>{% if last_day %}, until {{ last_day | format_date }}{% endif %}<br>
      No. {{ prayer_request.id }}, received {{ received_at | format_date }} at {{ received_at.strftime("%H:%M") }}
    </p>
    {% if not prayer_request.erased_at %}
      <div class="toolbar">
        <a class="text-button" href="{{ url_for('admin:slips').include_query_params(id=prayer_request.id) }}">{{ render_icon("print") }} Print</a>
        {{ render_action("admin:resend_request", "paper-plane", "Resend") }}
        {{ render_action("admin:delete_request", "trash-can", "Delete", "Delete request " ~ prayer_request.id ~ "?") }}
      </div>
    {% endif %}
  </div>
</article>
