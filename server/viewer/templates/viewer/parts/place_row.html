<a class="row" href="/m/{{ guide.map.share_slug }}/{{ place.id }}">
  <span class="tile">{{ place.number }}</span>
  <span class="row-text"><strong dir="auto">{{ place.name }}</strong><span class="detail">{{ label }}</span></span>
  <svg class="icon" aria-hidden="true"><use href="#icon-chevron-right"/></svg>
</a>
