{% extends "viewer/map_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="Meet on the exact spot" description="Every 3 m square has an address you can say out loud." %}
{% endblock %}

{% block header_action %}{% endblock %}

{% block content %}
  <h1>Meet on the exact spot.</h1>
  <p class="lead">Every 3 m square has an address you can say out loud. Type one, or tap the map.</p>
  <noscript><p class="notice">Turn on JavaScript to see the map and look up an address.</p></noscript>
{% endblock %}

{% block after_lookup %}
  <ul class="features">
    <li class="row">
      <span class="tile tinted"><svg class="icon" aria-hidden="true"><use href="#icon-grid-3x3"/></svg></span>
      <span class="row-text"><strong>The right door, not just the street</strong><span class="detail">Save an entrance, a stall or a corner of a field.</span></span>
    </li>
    <li class="row">
      <span class="tile tinted"><svg class="icon" aria-hidden="true"><use href="#icon-mic"/></svg></span>
      <span class="row-text"><strong>Two words and a number</strong><span class="detail">Short enough to say over the phone.</span></span>
    </li>
    <li class="row">
      <span class="tile tinted"><svg class="icon" aria-hidden="true"><use href="#icon-shield-check"/></svg></span>
      <span class="row-text"><strong>Private until you share it</strong><span class="detail">A link opens in any browser, with no account.</span></span>
    </li>
  </ul>
{% endblock %}
