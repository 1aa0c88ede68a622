{% for child_html in children_html %}{{ child_html }}{% endfor %}
