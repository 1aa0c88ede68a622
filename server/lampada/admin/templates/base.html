{# Replaces starlette-admin's base page, which loads a font from another site and has inline scripts. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{{ title }}{% endblock %} · {{ app_title }}</title>
    <link rel="icon" href="{{ static_url(request, 'logo.svg') }}">
    {% for link in icon_css_links(request) %}
      <link rel="stylesheet" href="{{ link }}">
    {% endfor %}
    {% for name in ["theme", "layout", "components", "forms", "uploads", "requests"] %}
      <link rel="stylesheet" href="{{ static_url(request, 'styles/' ~ name ~ '.css') }}">
    {% endfor %}
    <script type="module" src="{{ static_url(request, 'scripts/main.js') }}"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
