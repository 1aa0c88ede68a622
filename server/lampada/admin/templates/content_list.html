{% extends "layout.html" %}
{% from "macros.html" import render_empty_state, render_icon, render_post_form with context %}

{% macro render_add_button() %}
  <a class="button button-primary" href="{{ url_for('admin:create', key=view.key) }}">{{ render_icon("plus") }} {{ view.add_label }}</a>
{% endmacro %}

{% macro render_row_action(row, name, icon_name, label, is_disabled=false, question=none) %}
  {% if name in view.row_actions %}
    {% call render_post_form(url_for("admin:row-action", key=view.key).include_query_params(name=name, pk=row.id), question, view.deletion_warning) %}
      <button class="icon-button" title="{{ label }}" aria-label="{{ label }}: {{ row.summary.title }}" {{ "disabled" if is_disabled }}>
        {{ render_icon(icon_name) }}
      </button>
    {% endcall %}
  {% endif %}
{% endmacro %}

{% block description %}{{ view.description }}{% endblock %}
{% block actions %}{{ render_add_button() if rows and view.can_create(request) }}{% endblock %}

{% block content %}
  {% for group in rows | map(attribute="summary.group") | unique %}
    <section>
      {% if group %}<h2 class="eyebrow">{{ group }}</h2>{% endif %}
      <ul class="card list">
        {% for row in rows if row.summary.group == group %}
          <li class="list-row" id="row-{{ row.id }}">
            <a class="list-link" href="{{ url_for('admin:edit', key=view.key).include_query_params(pk=row.id) }}">
              {% if row.summary.thumbnail_url %}
                <img class="list-thumbnail" src="{{ row.summary.thumbnail_url }}" alt="" loading="lazy">
              {% else %}
                <span class="icon-square"><i class="{{ view.icon }}" aria-hidden="true"></i></span>
              {% endif %}
              <span class="list-text">
                <span class="list-title">{{ row.summary.title }}</span>
                <span class="help">{{ row.summary.detail }}</span>
              </span>
              <span class="list-edit">{{ render_icon("pen") }} Edit</span>
            </a>
            {% if view.row_actions %}
              <div class="list-actions">
                {{ render_row_action(row, "move_up", "arrow-up", "Move up", loop.first) }}
                {{ render_row_action(row, "move_down", "arrow-down", "Move down", loop.last) }}
                {{ render_row_action(row, "delete", "trash-can", "Delete", question="Delete “" ~ row.summary.title ~ "”?") }}
              </div>
            {% endif %}
          </li>
        {% endfor %}
      </ul>
    </section>
  {% else %}
    {% call render_empty_state(view.icon, view.empty_message) %}{{ render_add_button() }}{% endcall %}
  {% endfor %}
{% endblock %}
