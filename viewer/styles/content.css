.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

a.row {
  margin: 0 -12px;
  padding: 10px 12px;
  border-radius: var(--radius-card);

  &:hover,
  &:active {
    background: var(--color-fill);
  }

  > .icon {
    color: var(--color-text-muted);
  }
}

.row-text {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-tile);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font-size: 16px;
  font-weight: 700;
  white-space: nowrap;

  &.tinted {
    background: var(--color-brand-tint);
    color: var(--color-brand);
  }
}

.square-tile {
  background: var(--color-selection-tint);

  &::before {
    content: '';
    width: 20px;
    height: 20px;
    border: 2.5px solid var(--color-selection-outline);
    border-radius: 5px;
    background: var(--color-selection);
  }
}

.address {
  margin-right: 4px;

  > span {
    color: var(--color-brand);
  }
}

/* Sized so that the longest address fits on one line. */
.address-title {
  margin-top: 16px;
  font-size: min(1.75rem, 6.6vw);
}

.address-heading {
  margin: 8px 0 2px;
  font-size: 1.25rem;
  font-weight: 600;
}

.tag {
  display: inline-block;
  padding: 3px 7px;
  border-radius: 7px;
  background: var(--color-fill);
  color: var(--color-text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0;
  line-height: 1.3;
  vertical-align: middle;
}

.byline {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-top: 6px;
}

.note {
  margin-top: 12px;
  white-space: pre-line;
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 20px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  background: var(--color-fill);
  font-size: 0.875rem;
  text-align: start;
}

.facts {
  margin-top: 12px;
  font-size: 0.875rem;

  > div {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 16px;
    padding: 12px 0;
    border-bottom: 1px solid var(--color-border);
  }

  dt {
    color: var(--color-text-muted);
  }

  dd {
    font-weight: 500;
    user-select: all;
  }
}

.features {
  display: grid;
  gap: 20px;
  margin-top: 24px;
}

.guide-links {
  margin-top: 28px;
}

.places {
  margin: 16px -12px 0;
}

.place {
  position: relative;
  display: flex;
  gap: 12px;
  padding: 16px 12px;
  border-radius: var(--radius-card);
  transition: background-color var(--motion-duration);

  .note {
    margin-top: 4px;
    font-size: 0.9375rem;
  }

  &[aria-current] {
    background: var(--color-brand-tint);

    .chip,
    .tag {
      background: var(--color-surface);
    }
  }

  @media (hover: hover) {
    &:not([aria-current]):hover {
      background: var(--color-fill);
    }
  }
}

/* Makes the whole row the link's target. */
.place-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.place-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
