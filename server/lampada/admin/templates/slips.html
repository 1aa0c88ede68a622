{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon, render_post_form with context %}

{% macro render_mark_printed_form(label, button_class) %}
  {% call render_post_form(url_for("admin:mark_printed")) %}
    <button class="button {{ button_class }}" name="request_ids" value="{{ unprinted_ids }}">{{ render_icon("check") }} {{ label }}</button>
  {% endcall %}
{% endmacro %}

{% block description %}
  {% if slips %}{{ slips | length | format_count("slip") }} for the altar, four to a sheet. Health is in red, repose in black.{% endif %}
{% endblock %}

{% block actions %}
  {% if slips %}
    <button type="button" class="button button-primary" data-print-button>{{ render_icon("print") }} Print</button>
    {{ render_mark_printed_form("Mark as printed", "") if unprinted_ids }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if slips %}
    <div class="slip-grid">
      {% for slip in slips %}
        <section class="slip kind-{{ slip.kind }}">
          {% include "art/cross.svg" %}
          <h2>{{ kind_headings[slip.kind] }}</h2>
          {% include "art/ornament.svg" %}
          <ol>
            {% for name in slip.names %}<li dir="auto">{{ name }}</li>{% endfor %}
          </ol>
          <p><strong><bdi>{{ slip.service_type }}</bdi></strong>{% if slip.last_day %} · until {{ slip.last_day | format_date }}{% endif %}</p>
        </section>
      {% endfor %}
    </div>
  {% else %}
    {% call render_empty_state("fa-solid fa-print", "Nothing is waiting to be printed.") %}
      <a class="button" href="{{ url_for('admin:inbox') }}">Open the inbox</a>
    {% endcall %}
  {% endif %}

  {% if unprinted_ids %}
    <dialog class="dialog" aria-labelledby="printed-question" data-after-print-dialog>
      <h2 id="printed-question">Did the slips print?</h2>
      <p class="muted">Once marked, they leave this page. You can print them again from the inbox.</p>
      <div class="button-row">
        <form method="dialog"><button class="button">Not yet</button></form>
        {{ render_mark_printed_form("Yes, they printed", "button-primary") }}
      </div>
    </dialog>
  {% endif %}
{% endblock %}
