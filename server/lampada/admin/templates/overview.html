{% extends "layout.html" %}
{% from "macros.html" import render_icon, render_notice, render_post_form with context %}

{% macro render_stat(url, icon_name, count, singular_noun, description) %}
  <a class="card stat" href="{{ url }}">
    <span class="icon-square">{{ render_icon(icon_name) }}</span>
    <span><strong>{{ count | format_count(singular_noun) }}</strong> {{ description }}</span>
    {{ render_icon("chevron-right") }}
  </a>
{% endmacro %}

{% block heading %}{{ monastery.name or "Welcome to Lampada" }}{% endblock %}
{% block description %}{{ today.strftime("%A") }}, {{ today | format_date }}{% endblock %}

{% block content %}
  {% if status_counts.mail_failing %}
    {% call render_notice("error", "triangle-exclamation") %}
      <p><strong>E-mail is failing for {{ status_counts.mail_failing | format_count("request") }}.</strong>
        The names are safe here and can be printed. Tell the person who looks after the server.</p>
      <p class="help">The last error was: {{ mail_error }}</p>
      <div class="button-row">
        <a class="button" href="{{ url_for('admin:inbox').include_query_params(status='mail_failing') }}">Show them</a>
        {% call render_post_form(url_for("admin:resend_failing_requests")) %}
          <button class="button">Resend all</button>
        {% endcall %}
      </div>
    {% endcall %}
  {% endif %}
  {% if status_counts.unknown_type %}
    {% call render_notice("warning", "circle-question") %}
      <p><strong>{{ status_counts.unknown_type | format_count("request") }} of an unknown type.</strong>
        Say for how many days the names are to be read.</p>
      <a class="button" href="{{ url_for('admin:inbox').include_query_params(status='unknown_type') }}">Show them</a>
    {% endcall %}
  {% endif %}

  <div class="stat-grid">
    {{ render_stat(url_for("admin:slips"), "print", status_counts.unprinted, "request", "to print") }}
    {{ render_stat(url_for("admin:today"), "book-bible", running_name_count, "name", "to be read today") }}
  </div>

  {% set open_steps = setup_steps | rejectattr("is_done") | list %}
  {% if open_steps %}
    {% set done_count = setup_steps | length - open_steps | length %}
    <section aria-labelledby="setup-heading">
      <div class="section-header">
        <h2 id="setup-heading">Still to fill in</h2>
        <label class="muted">{{ done_count }} of {{ setup_steps | length }} done
          <progress value="{{ done_count }}" max="{{ setup_steps | length }}"></progress>
        </label>
      </div>
      <ul class="card list">
        {% for step in open_steps %}
          <li class="list-row">
            <a class="list-link" href="{{ edit_url(request, step.view_key, step.row_id) if step.row_id else create_url(request, step.view_key) }}">
              <span class="icon-square"><i class="{{ (step.view_key | to_view).icon }}" aria-hidden="true"></i></span>
              <span class="list-text">{{ step.label }}</span>
              {{ render_icon("chevron-right") }}
            </a>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% else %}
    {% call render_notice("success", "circle-check") %}
      <p><strong>Every part of the app is filled in.</strong> What you save here reaches people the next time they open it.</p>
    {% endcall %}
  {% endif %}
{% endblock %}
