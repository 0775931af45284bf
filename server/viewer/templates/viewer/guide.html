{% extends "viewer/map_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title=guide.map.title description=guide.introduction|default:summary %}
{% endblock %}

{% block content %}
  <h1 dir="auto">{{ guide.map.title }}</h1>
  <p class="byline detail"><svg class="icon" aria-hidden="true"><use href="#icon-book-open"/></svg>{{ summary }}</p>
  {% if guide.introduction %}<p class="note" dir="auto">{{ guide.introduction }}</p>{% endif %}
  <ol class="places" id="guide">
    {% for place in places %}
      <li class="place" data-place-id="{{ place.id }}" data-number="{{ place.number }}" data-lat="{{ place.lat }}" data-lon="{{ place.lon }}">
        <span class="tile">{{ place.number }}</span>
        <div class="row-text">
          <h2 dir="auto"><a class="place-link" href="/m/{{ guide.map.share_slug }}/{{ place.id }}" data-name>{{ place.name }}</a></h2>
          <p>{% include "viewer/parts/address.html" with address=place.address %} <span class="tag">{{ place.address.area_code }}</span></p>
          {% if place.street %}<p class="detail">Near {{ place.street }}</p>{% endif %}
          {% if place.note %}<p class="note" dir="auto">{{ place.note }}</p>{% endif %}
          <p class="place-actions">
            <a class="chip" href="{{ place.maps_url }}" data-maps-link><svg class="icon" aria-hidden="true"><use href="#icon-navigation"/></svg>Open in maps</a>
            <button class="chip needs-script" type="button" data-copy="{{ place.address.square_code }}"><svg class="icon" aria-hidden="true"><use href="#icon-copy"/></svg>Copy address</button>
          </p>
        </div>
      </li>
    {% endfor %}
  </ol>
{% endblock %}
