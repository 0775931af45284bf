body {
  margin: 0;
  background: light-dark(#dfe2ea, #0d0f14);
  font:
    14px/1.45 system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}

iframe {
  width: min(390px, 100vw);
  height: min(844px, 100vh);
  border: 0;
  border-radius: 36px;
}

aside {
  width: 280px;
}

h2 {
  margin: 20px 0 6px;
  font-size: inherit;
}

dl,
dd {
  margin: 0 0 6px;
}

label {
  display: block;
  margin-bottom: 6px;
}

code {
  user-select: all;
}

pre {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
