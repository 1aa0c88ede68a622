{% from "macros.html" import render_icon %}
<div class="markdown-field" data-markdown-field="{{ url_for('admin:preview_article') }}">
  <div class="markdown-source">
    <div class="toolbar" role="group" aria-label="Formatting">
      <button type="button" class="text-button" data-line-prefix="## ">{{ render_icon("heading") }} Heading</button>
      <button type="button" class="text-button" data-wrap-with="**">{{ render_icon("bold") }} Bold</button>
      <button type="button" class="text-button" data-wrap-with="*">{{ render_icon("italic") }} Italic</button>
      <button type="button" class="text-button" data-line-prefix="> ">{{ render_icon("quote-left") }} Quote</button>
      <button type="button" class="text-button" data-line-prefix="- ">{{ render_icon("list-ul") }} List</button>
    </div>
    {% include "fields/text.html" %}
    {% with choose_label = "Add a picture" %}{% include "fields/uploader.html" %}{% endwith %}
    <p class="help">A picture goes where the cursor is. Type its caption between the square brackets.</p>
  </div>
  <section class="markdown-preview" aria-label="Preview" tabindex="0">
    <p class="eyebrow">Preview</p>
    <div class="article" data-preview></div>
  </section>
</div>
