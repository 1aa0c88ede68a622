{% extends "base.html" %}
{% from "macros.html" import render_notice with context %}

{% block title %}Log in{% endblock %}

{% block body %}
  <main class="centered-page">
    <img class="centered-logo" src="{{ static_url(request, 'logo.svg') }}" alt="" width="88" height="88">
    <h1>{{ app_title }}</h1>
    <p class="muted">The editor’s site for the monastery’s app</p>
    {% include "art/ornament.svg" %}
    <form method="post" class="card form">
      {{ csrf_input(request) }}
      {% if error %}
        {% call render_notice("error", "circle-exclamation") %}{{ error }}{% endcall %}
      {% endif %}
      <div class="field">
        <label for="username">User name</label>
        <input id="username" name="username" autocomplete="username" autocapitalize="none" spellcheck="false" required autofocus>
      </div>
      <div class="field">
        <label for="password">Password</label>
        <input id="password" name="password" type="password" autocomplete="current-password" required>
      </div>
      <button class="button button-primary">Log in</button>
    </form>
    <p class="help">Forgotten your password? The person who looks after the server can set a new one.</p>
  </main>
{% endblock %}
