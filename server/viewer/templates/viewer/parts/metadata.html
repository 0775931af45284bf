{% load static %}<title>{{ title }} · Squarely</title>
<meta name="description" content="{{ description|default:'Meet on the exact spot.' }}">
<meta property="og:site_name" content="Squarely">
<meta property="og:type" content="website">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description|default:'Meet on the exact spot.' }}">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:image" content="{{ public_url }}{% static 'viewer/preview.png' %}">
<meta property="og:image:width" content="1200">
<meta property="og:image:height" content="630">
<meta property="og:image:alt" content="A blue grid with one amber square">
<meta name="twitter:card" content="summary_large_image">
