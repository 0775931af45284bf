<div class="actions">
  <a class="button primary{% if not place %} needs-script{% endif %}" data-maps-link{% if place %} href="{{ place.maps_url }}"{% endif %}><svg class="icon" aria-hidden="true"><use href="#icon-navigation"/></svg>Open in maps</a>
  <button class="button needs-script" type="button" data-copy="{{ address.square_code }}"><svg class="icon" aria-hidden="true"><use href="#icon-copy"/></svg>Copy address</button>
</div>
<dl class="facts">
  <div><dt>Full address</dt><dd>{{ address.square_code }}</dd></div>
  <div{% if not place %} class="needs-script"{% endif %}><dt>Coordinates</dt><dd id="coordinates">{% if place %}{{ place.lat }}, {{ place.lon }}{% endif %}</dd></div>
</dl>
