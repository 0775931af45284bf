{% extends "viewer/base.html" %}
{% load static %}

{% block script %}<script type="module" src="{% static 'viewer/main.js' %}"></script>{% endblock %}
{% block layout %}map-layout{% endblock %}

{% block header_action %}
  <a class="app-link" id="app-link" href="{{ app_url }}"><svg class="icon" aria-hidden="true"><use href="#icon-smartphone"/></svg>Open in app</a>
{% endblock %}

{% block body %}
  <aside class="map-panel" id="map-panel" data-state="loading" aria-label="Map and its controls">
    <div class="map" id="map"></div>
    <div class="map-error" role="status">
      <p>The map couldn’t load.</p>
      <button class="chip" id="map-retry" type="button">Retry</button>
    </div>
    <div class="map-controls">
      <button id="map-zoom-in" type="button" aria-label="Zoom in"><svg class="icon" aria-hidden="true"><use href="#icon-plus"/></svg></button>
      <button id="map-zoom-out" type="button" aria-label="Zoom out"><svg class="icon" aria-hidden="true"><use href="#icon-minus"/></svg></button>
      <button id="map-reset" type="button" aria-label="Reset the view"><svg class="icon" aria-hidden="true"><use href="#icon-maximize"/></svg></button>
    </div>
    <p class="map-attribution" id="map-attribution"></p>
  </aside>
  <main>
    {% block content %}{% endblock %}
    <form class="lookup needs-script" id="lookup" role="search">
      <label for="lookup-input">Find a square address</label>
      <div class="lookup-field">
        <svg class="icon" aria-hidden="true"><use href="#icon-search"/></svg>
        <input id="lookup-input" placeholder="river lantern 27" maxlength="200" enterkeyhint="search"
          autocomplete="off" autocapitalize="none" spellcheck="false" aria-describedby="lookup-message">
      </div>
      <p class="detail" id="lookup-message" role="status"></p>
      <ul id="lookup-results"></ul>
      <template id="lookup-result">
        <li>
          <a class="row">
            <span class="tile square-tile"></span>
            <span class="row-text"><strong></strong><span class="detail"></span></span>
            <svg class="icon" aria-hidden="true"><use href="#icon-chevron-right"/></svg>
          </a>
        </li>
      </template>
    </form>
    {% block after_lookup %}{% endblock %}
    <p class="toast" id="toast" role="status"></p>
  </main>
{% endblock %}
