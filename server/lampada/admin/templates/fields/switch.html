<label class="choice">
  <input type="checkbox" name="{{ field.id }}" {{ "checked" if value }}>{{ field.switch_label }}
</label>
