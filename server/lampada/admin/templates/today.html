{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon with context %}

{% block description %}Every commemoration that is still running.{% endblock %}

{% block actions %}
  {% if groups %}
    <button type="button" class="button button-primary" data-print-button>{{ render_icon("print") }} Print</button>
  {% endif %}
{% endblock %}

{% block content %}
  {% for kind, heading in kind_headings.items() if kind in groups | map(attribute="kind") %}
    <section class="card reading-list kind-{{ kind }}">
      {% include "art/cross.svg" %}
      <h2>{{ heading }}</h2>
      <p class="help">{{ today.strftime("%A") }}, {{ today | format_date }}</p>
      {% include "art/ornament.svg" %}
      {% for group in groups if group.kind == kind %}
        <h3 class="eyebrow">
          <bdi>{{ group.service_type }}</bdi>
          {% if group.last_day %}· {{ "last day" if group.last_day == today else "until " ~ group.last_day | format_date }}{% endif %}
        </h3>
        <ul>
          {% for name in group.names %}<li dir="auto">{{ name }}</li>{% endfor %}
        </ul>
      {% endfor %}
    </section>
  {% else %}
    {% call render_empty_state("fa-solid fa-book-bible", "There are no names to read today.") %}
      <a class="button" href="{{ url_for('admin:inbox') }}">Open the inbox</a>
    {% endcall %}
  {% endfor %}
{% endblock %}
