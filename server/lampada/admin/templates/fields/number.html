{# A phone's numeric keypad has no minus key. #}
<input id="{{ field.id }}" name="{{ field.id }}" value="{{ '' if value is none else value }}" class="short-input"
       inputmode="{{ 'text' if field.minimum < 0 else 'numeric' }}" autocomplete="off" {{ aria_attributes }}>
