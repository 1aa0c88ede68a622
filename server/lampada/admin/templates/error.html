{% extends "base.html" %}

{% block title %}{{ "Page not found" if exc.status_code == 404 else "That did not work" }}{% endblock %}

{% block body %}
  <main class="centered-page">
    <img class="centered-logo" src="{{ static_url(request, 'logo.svg') }}" alt="" width="88" height="88">
    <h1>{{ self.title() }}</h1>
    <p class="muted">
      {% if exc.status_code == 404 %}
        It may have been deleted.
      {% elif exc.status_code == 405 %}
        {# The login page returns with GET to the address that a button had posted to. #}
        You had been logged out, so nothing was changed. Please do it again.
      {% else %}
        {{ exc.detail }}
      {% endif %}
    </p>
    {% include "art/ornament.svg" %}
    <a class="button button-primary" href="{{ url_for('admin:index') }}">Go to the overview</a>
  </main>
{% endblock %}
