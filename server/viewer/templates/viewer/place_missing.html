{% extends "viewer/message_layout.html" %}

{% block metadata %}
  {% include "viewer/parts/metadata.html" with title="This place isn’t shared" %}
{% endblock %}

{% block icon %}map-pin-off{% endblock %}

{% block content %}
  <h1>This place isn’t shared</h1>
  <p class="lead">It may have been removed or made private.</p>
{% endblock %}

{% block action %}<a class="button" href="/m/{{ guide.map.share_slug }}">See the rest of the map</a>{% endblock %}
