{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon, render_options with context %}

{% block description %}Prayer requests from the app, newest first.{% endblock %}

{% block actions %}
  {% if page.total_count %}
    <a class="button button-primary" href="{{ url_for('admin:slips').replace(query=request.url.query) }}">
      {{ render_icon("print") }} {{ "Print these" if is_filtered else "Print new slips" }}
    </a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if page.total_count or is_filtered %}
    <form class="card filter-bar" aria-label="Filter">
      <label><span class="help">For</span>
        <select name="kind">{{ render_options({"health": "Health", "repose": "Repose"}, query.kind, "Both") }}</select>
      </label>
      <label><span class="help">Type</span>
        <select name="service_type">{{ render_options(service_type_choices, query.service_type or "", "All types") }}</select>
      </label>
      <label><span class="help">State</span>
        <select name="status">
          {{ render_options({"unprinted": "Not printed", "mail_failing": "E-mail failing", "unknown_type": "Unknown type"}, query.status, "Any") }}
        </select>
      </label>
      <label><span class="help">From</span><input type="date" name="received_from" value="{{ query.received_from or '' }}"></label>
      <label><span class="help">Until</span><input type="date" name="received_until" value="{{ query.received_until or '' }}"></label>
      <button class="button">Show</button>
    </form>
  {% endif %}

  {% if page.requests %}
    <div class="section-header">
      <h2 class="eyebrow">{{ page.total_count | format_count("request") }}</h2>
      {% if is_filtered %}<a class="text-button" href="{{ url_for('admin:inbox') }}">Show all requests</a>{% endif %}
    </div>
    {% for prayer_request in page.requests %}{% include "inbox_card.html" %}{% endfor %}
    <nav class="button-row" aria-label="Pages">
      {% if page.number > 1 %}
        <a class="button" href="{{ request.url.include_query_params(page=page.number - 1) }}">{{ render_icon("arrow-left") }} Newer</a>
      {% endif %}
      {% if page.has_next %}
        <a class="button" href="{{ request.url.include_query_params(page=page.number + 1) }}">Older {{ render_icon("arrow-right") }}</a>
      {% endif %}
    </nav>
  {% elif is_filtered or page.total_count %}
    {% call render_empty_state("fa-solid fa-magnifying-glass", "No request matches.") %}
      <a class="button" href="{{ url_for('admin:inbox') }}">Show all requests</a>
    {% endcall %}
  {% else %}
    {% call render_empty_state("fa-solid fa-inbox", "No requests yet. Each one arrives here and by e-mail.") %}
      <a class="button" href="{{ url_for('admin:list', key='request-types') }}">See the request types</a>
    {% endcall %}
  {% endif %}
{% endblock %}
