{% extends "viewer/map_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title=place.name description=place.note|default:place.address.short_text %}
{% endblock %}

{% block content %}
  <article id="place" data-place-id="{{ place.id }}" data-number="{{ place.number }}" data-lat="{{ place.lat }}" data-lon="{{ place.lon }}">
    <h1 dir="auto" data-name>{{ place.name }}</h1>
    <p class="address-heading">{% include "viewer/parts/address.html" with address=place.address %} <span class="tag">{{ place.address.area_code }}</span></p>
    {% if place.street %}<p class="detail">Near {{ place.street }}</p>{% endif %}
    {% if place.note %}<p class="note" dir="auto">{{ place.note }}</p>{% endif %}
    {% include "viewer/parts/square_actions.html" with address=place.address %}
  </article>
  <nav class="guide-links" aria-labelledby="guide-links-heading">
    <h2 id="guide-links-heading">In this guide</h2>
    <a class="row" href="/m/{{ guide.map.share_slug }}">
      <span class="tile"><svg class="icon" aria-hidden="true"><use href="#icon-book-open"/></svg></span>
      <span class="row-text"><strong dir="auto">{{ guide.map.title }}</strong><span class="detail">{{ summary }}</span></span>
      <svg class="icon" aria-hidden="true"><use href="#icon-chevron-right"/></svg>
    </a>
    {% if previous_place %}{% include "viewer/parts/place_row.html" with place=previous_place label="Previous" %}{% endif %}
    {% if next_place %}{% include "viewer/parts/place_row.html" with place=next_place label="Next" %}{% endif %}
  </nav>
{% endblock %}
