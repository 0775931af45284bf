.button,
.chip,
.app-link {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.45em;
  border-radius: 999px;
  background: var(--color-brand-tint);
  color: var(--color-brand);
  font-weight: 600;
  white-space: nowrap;
  transition: filter var(--motion-duration);

  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.88);
  }
}

.button {
  min-height: 56px;
  padding: 0 18px;
  border-radius: var(--radius-control);

  &.primary {
    background: var(--color-brand);
    color: var(--color-on-brand);
  }
}

.chip {
  min-height: 36px;
  padding: 0 12px;
  font-size: 0.8125rem;

  /* Extends the touch target to 44 px. */
  &::after {
    content: '';
    position: absolute;
    inset: -4px 0;
  }
}

.app-link {
  min-height: 44px;
  padding: 0 16px 0 12px;
  font-size: 15px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;

  > * {
    flex: 1;
  }
}

.lookup {
  margin-top: 28px;
}

.lookup label,
.guide-links h2 {
  display: block;
  margin-bottom: 8px;
  color: var(--color-text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.lookup-field {
  position: relative;
  margin-bottom: 8px;

  .icon {
    position: absolute;
    top: 50%;
    left: 16px;
    translate: 0 -50%;
    pointer-events: none;
  }

  input {
    width: 100%;
    min-height: 56px;
    padding: 0 16px 0 46px;
    border-radius: var(--radius-control);
    outline-offset: -2px;
    background: var(--color-fill);
    appearance: none;
  }

  ::placeholder {
    color: var(--color-text-muted);
  }
}

#lookup-results .row {
  margin: 8px 0 0;
  border: 1px solid var(--color-border);
}

.toast {
  position: fixed;
  z-index: 4;
  right: 0;
  bottom: 24px;
  left: 0;
  width: fit-content;
  max-width: 90vw;
  margin: auto;
  border-radius: var(--radius-control);
  background: var(--color-text);
  color: var(--color-surface);
  font-weight: 600;

  &:not(:empty) {
    padding: 12px 20px;
  }
}
