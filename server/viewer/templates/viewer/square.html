{% extends "viewer/map_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title=address.short_text description="One exact 3 m square. Open it to see the spot on a map." %}
{% endblock %}

{% block content %}
  <article id="square" data-square-code="{{ address.square_code }}">
    <div class="row">
      <span class="tile square-tile"></span>
      <p class="row-text"><strong id="square-name" dir="auto">The exact spot</strong><span class="detail">One 3 m square</span></p>
    </div>
    <h1 class="address-title">{% include "viewer/parts/address.html" %} <span class="tag">{{ address.area_code }}</span></h1>
    {% include "viewer/parts/square_actions.html" %}
    <noscript><p class="notice">Turn on JavaScript to see this square on a map, or open it in the app.</p></noscript>
  </article>
  <div id="unknown-square" hidden>
    <h1>No square has this address</h1>
    <p class="lead">Part of the link may be mistyped. Check it below, or ask for it again.</p>
  </div>
{% endblock %}
