{% for choice, label in field.choices.items() %}
  <label class="choice">
    <input type="radio" name="{{ field.id }}" value="{{ choice }}" {{ "checked" if choice == value }}>{{ label }}
  </label>
{% endfor %}
