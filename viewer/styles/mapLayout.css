:root {
  /* The header, the three map buttons and the attribution need 276px. */
  --map-height: clamp(46svh, 276px, 50svh);
  --sidebar-width: clamp(360px, 34vw, 460px);
}

.map-layout main {
  padding: 4px var(--gutter) 0;
}

.map-panel {
  background: var(--color-land);
}

.map-panel .map {
  position: absolute;
  inset: 0;

  canvas {
    outline-offset: -2px;
  }
}

.map-panel:not([data-state='ready']) .map-controls,
.map-panel:not([data-state='failed']) .map-error,
.map-attribution:empty {
  display: none;
}

.map-panel:not([data-state='ready']) {
  background-image:
    linear-gradient(var(--color-border) 1px, transparent 0),
    linear-gradient(90deg, var(--color-border) 1px, transparent 0);
  background-size: 28px 28px;
}

.map-error {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  font-weight: 600;
}

.map-controls {
  position: absolute;
  right: 12px;
  bottom: calc(var(--sheet-overlap, 0px) + 44px);
  display: grid;
  gap: 8px;

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 50%;
    background: var(--color-surface);
    box-shadow: var(--floating-shadow);
    font-size: 16px;

    &:hover,
    &:active {
      background: var(--color-fill);
    }
  }
}

.map-attribution {
  position: absolute;
  bottom: var(--sheet-overlap, 0px);
  left: 0;
  display: flex;
  flex-wrap: wrap;
  column-gap: 4px;
  margin: 4px 8px;
  padding: 1px 6px;
  border-radius: 6px;
  background: color-mix(in srgb, var(--color-surface) 88%, transparent);
  color: var(--color-text-muted);
  font-size: clamp(10px, 3vw, 11px);

  a:hover {
    text-decoration: underline;
  }
}

/* A phone: the map stays at the top, and the page scrolls under it like a sheet. */
@media (max-width: 639.9px) {
  html {
    scroll-padding-top: var(--map-height);
  }

  .map-panel {
    --sheet-overlap: 20px;
    position: sticky;
    z-index: 2;
    top: 0;
    height: var(--map-height);
    overflow: hidden;

    &::after {
      content: '';
      position: absolute;
      inset: calc(100% - var(--sheet-overlap)) 0 -50%;
      border-radius: var(--radius-sheet);
      background: var(--color-surface);
      box-shadow: var(--floating-shadow);
    }
  }

  .map-layout .site-header {
    position: fixed;
    z-index: 3;
    inset: 0 0 auto;
    padding: 12px;
    pointer-events: none;

    a {
      border-radius: 999px;
      background: var(--color-surface);
      box-shadow: var(--floating-shadow);
      pointer-events: auto;
    }

    .brand {
      padding: 0 16px 0 12px;
      font-size: 16px;
    }

    img {
      width: 24px;
      height: 24px;
    }
  }

  /* The map and the keyboard together would cover the lookup's results. */
  html:has(#lookup-input:focus, #lookup-results li) {
    scroll-padding-top: 0;

    .map-panel {
      position: relative;
    }

    .site-header {
      position: absolute;
    }
  }
}

/* The map is too short for the zoom buttons, and pinching still zooms. */
@media (max-width: 639.9px) and (max-height: 551.9px) {
  #map-zoom-in,
  #map-zoom-out {
    display: none;
  }
}

@media (min-width: 640px) {
  .map-layout {
    --gutter: 28px;
    width: var(--sidebar-width);
  }

  .map-layout main {
    padding-top: 20px;
  }

  .map-panel {
    position: fixed;
    inset: 12px 12px 12px var(--sidebar-width);
    overflow: hidden;
    border-radius: var(--radius-sheet);
  }

  .map-attribution {
    margin: 10px 16px;
  }

  .toast {
    right: calc(100% - var(--sidebar-width));
  }
}

@media (scripting: none), print {
  .map-layout {
    width: auto;
    max-width: 640px;
    margin: auto;
  }

  .map-layout .site-header {
    position: static;
    margin-bottom: 12px;
  }

  .map-panel {
    display: none;
  }
}
