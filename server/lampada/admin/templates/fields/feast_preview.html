<output id="{{ field.id }}" class="notice notice-warning" data-feast-preview="{{ url_for('admin:preview_feast') }}"></output>
