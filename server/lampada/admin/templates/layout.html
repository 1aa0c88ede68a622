{% extends "base.html" %}
{% from "macros.html" import render_icon, render_notice, render_post_form with context %}

{% macro render_menu_link(url, icon_class, label, is_current) %}
  <a href="{{ url }}" class="menu-link" {% if is_current %}aria-current="page"{% endif %}>
    <i class="{{ icon_class }}" aria-hidden="true"></i>{{ label }}
  </a>
{% endmacro %}

{% block body %}
  <a class="skip-link" href="#content">Skip to the content</a>
  <header class="sidebar">
    <div class="sidebar-bar">
      <a class="brand" href="{{ url_for('admin:index') }}">
        <img src="{{ static_url(request, 'logo.svg') }}" alt="" width="40" height="40">{{ app_title }}
      </a>
      <button type="button" class="button menu-button" aria-expanded="false" aria-controls="menu" data-menu-button>
        {{ render_icon("bars") }} Menu
      </button>
    </div>
    <nav id="menu" class="menu" aria-label="Sections">
      {{ render_menu_link(url_for("admin:index"), "fa-solid fa-house", "Overview", request.url.path == url_for("admin:index").path) }}
      {% for section in views if section | is_dropdown %}
        <p class="eyebrow">{{ section.menu_label }}</p>
        {% for item in section.views %}
          {% if item | is_custom_view %}
            {% set item_url = url_for("admin:" ~ item.route_name) %}
          {% elif item.is_singleton %}
            {% set item_url = url_for("admin:edit", key=item.key).include_query_params(pk=singleton_id) %}
          {% else %}
            {% set item_url = url_for("admin:list", key=item.key) %}
          {% endif %}
          {{ render_menu_link(item_url, item.icon, item.menu_label, item.is_active(request)) }}
        {% endfor %}
      {% endfor %}
      {% call render_post_form(url_for("admin:logout")) %}
        <button class="menu-link">{{ render_icon("arrow-right-from-bracket") }}Log out ({{ request.state.admin_user.username }})</button>
      {% endcall %}
    </nav>
  </header>

  <main id="content" class="page">
    <div class="page-header">
      <div>
        {% block back_link %}{% endblock %}
        <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
        <p class="muted">{% block description %}{% endblock %}</p>
      </div>
      <div class="button-row">{% block actions %}{% endblock %}</div>
    </div>
    {% for flashed in flashed_messages %}
      {% call render_notice("success", "circle-check") %}{{ flashed.message }}{% endcall %}
    {% endfor %}
    {% block content %}{% endblock %}
  </main>

  <dialog class="dialog" aria-labelledby="confirm-question" data-confirm-dialog>
    <form method="dialog">
      <h2 id="confirm-question"></h2>
      <p class="muted"></p>
      <div class="button-row">
        <button class="button" value="keep">Keep</button>
        <button class="button button-danger" value="delete">Delete</button>
      </div>
    </form>
  </dialog>
{% endblock %}
