{% extends "base.html" %}

{% block title %}{{ "Page not found" if exc.status_code == 404 else "That did not work" }}{% endblock %}

{% block body %}
  <main class="centered-page">
    <img class="centered-logo" src="{{ static_url(request, 'logo.svg') }}" alt="" width="88" height="88">
    <h1>{{ self.title() }}</h1>
    <p class="muted">{{ "It may have been deleted." if exc.status_code == 404 else exc.detail }}</p>
    {% include "art/ornament.svg" %}
    <a class="button button-primary" href="{{ url_for('admin:index') }}">Go to the overview</a>
  </main>
{% endblock %}
