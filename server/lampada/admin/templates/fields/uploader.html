{% from "macros.html" import render_icon %}
{% set policy = field.upload_policy %}
<div class="uploader" data-uploader="{{ url_for('admin:upload', kind=field.media_kind) }}"
     data-max-bytes="{{ policy.max_bytes }}" data-too-large-message="{{ policy.too_large_message }}"
     data-link-message="{{ field.link_message }}">
  <label class="drop-zone">
    <input type="file" class="visually-hidden" accept="{{ policy.accepted_extensions }}" {{ "multiple" if allows_many_files }}>
    <span class="button">{{ render_icon("arrow-up-from-bracket") }} {{ choose_label }}</span>
    <span class="help">or drop {{ "them" if allows_many_files else "it" }} here · {{ policy.format_names }}, up to {{ policy.size_limit_text }}</span>
  </label>
  <label class="upload-progress" hidden><span></span><progress max="1" value="0"></progress></label>
  <div class="upload-errors" role="alert"></div>
</div>
