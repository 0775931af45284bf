*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  background: var(--color-surface);
  color: var(--color-text);
  font:
    1rem/1.45 'Pretendard Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

h2,
strong {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a,
button,
input {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--color-brand);
  outline-offset: 2px;
}

[hidden],
.icon-definitions {
  display: none !important;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.lead {
  margin-top: 8px;
  color: var(--color-text-muted);
}

.detail {
  color: var(--color-text-muted);
  font-size: 0.875rem;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 16px var(--gutter);
}

.brand {
  display: flex;
  align-items: center;
  gap: 9px;
  min-height: 44px;
  font-size: 18px;
  font-weight: 700;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.site-footer {
  margin-top: auto;
  padding: 32px var(--gutter) 24px;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

.store-links {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
}

@media (scripting: none) {
  .needs-script {
    display: none !important;
  }
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
