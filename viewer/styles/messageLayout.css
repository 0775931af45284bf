.message-layout {
  text-align: center;

  main {
    display: grid;
    flex: 1;
    align-content: center;
    gap: 4px;
    width: 100%;
    max-width: 420px;
    margin: 0 auto;
    padding: 16px var(--gutter) 8svh;
  }

  h1,
  .lead,
  .detail {
    text-wrap: balance;
  }

  .button {
    margin-top: 20px;
  }

  .button + * {
    margin-top: 8px;
  }
}

.illustration {
  position: relative;
  display: grid;
  place-items: center;
  width: 164px;
  height: 116px;
  margin: 0 auto 24px;

  .tile {
    position: relative;
    width: 68px;
    height: 68px;
    border-radius: var(--radius-control);
    box-shadow: 0 0 0 4px var(--color-surface);
    font-size: 26px;
  }

  &::after {
    content: '';
    position: absolute;
    top: 24px;
    right: 24px;
    width: 20px;
    height: 20px;
    border-radius: 5px;
    background: var(--color-selection);
  }
}

.illustration-grid {
  position: absolute;
  width: 100%;
  height: 100%;
  fill: var(--color-brand-tint);
  mask-image: radial-gradient(black 45%, transparent 85%);
}
