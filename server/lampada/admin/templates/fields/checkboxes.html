{% for choice, label in field.choices.items() %}
  <label class="choice">
    <input type="checkbox" name="{{ field.id }}" value="{{ choice }}" {{ "checked" if choice in value }}>{{ label }}
  </label>
{% endfor %}
