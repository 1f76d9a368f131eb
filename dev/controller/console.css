.console {
  display: grid;
  grid-template: auto minmax(0, 1fr) / 250px minmax(520px, 1fr) 400px;
  height: 100vh;
  > header {
    grid-column: 1 / -1;
    padding: 12px 20px;
    background: var(--brandSurface);
    color: var(--onBrand);
  }
  h1 {
    font-size: 17px;
  }
  > nav {
    padding: 8px;
    overflow-y: auto;
    border-right: 1px solid var(--border);
    background: var(--surface);
  }
  > main,
  > aside {
    padding: 16px;
    overflow-y: auto;
  }
  > aside {
    padding-left: 0;
  }
}
[role='alert'] {
  width: 100%;
  padding: 8px 12px;
  border-radius: 10px;
  background: var(--dangerTint);
  color: var(--danger);
}
.pill {
  flex: none;
  padding: 2px 8px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
}

.driver {
  display: grid;
  gap: 6px;
  padding: 10px 12px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
  &:hover {
    background: var(--background);
  }
  &[aria-current='true'] {
    box-shadow: inset 0 0 0 2px var(--primary);
  }
}

.map {
  svg {
    border-radius: 12px;
    background: var(--background);
  }
  path {
    stroke: var(--textSecondary);
    stroke-linecap: round;
    stroke-width: 4;
    opacity: 0.25;
  }
  circle,
  text {
    paint-order: stroke;
    stroke: var(--surface);
    stroke-linejoin: round;
    stroke-width: 4;
  }
  text {
    fill: currentColor;
    font-size: 13px;
    font-weight: 600;
    text-anchor: middle;
  }
}

.booking {
  summary {
    cursor: pointer;
    &::before {
      content: '›';
      width: 24px;
      color: var(--textSecondary);
      font-size: 20px;
      text-align: center;
    }
  }
  &[open] summary {
    margin-bottom: 12px;
    padding-bottom: 12px;
    border-bottom: 1px solid var(--border);
    &::before {
      rotate: 90deg;
    }
  }
}
.stop {
  display: flex;
  align-items: flex-start;
  gap: 8px;
}
.route-stop {
  display: grid;
  grid-template-columns: auto 110px 1fr auto;
  align-items: center;
  gap: 8px;
}
.stop-number {
  flex: none;
  width: 24px;
  border-radius: 50%;
  background: var(--surfaceMuted);
  font-size: 12px;
  font-weight: 600;
  line-height: 24px;
  text-align: center;
  &[data-completed='true'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}
.milestone {
  display: grid;
  grid-template-columns: 160px 1fr;
  margin-top: 4px;
  font-variant-numeric: tabular-nums;
}

.gallery {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  &:empty {
    display: none;
  }
}
.media {
  flex: none;
  width: 160px;
  font-size: 12px;
  button {
    width: 100%;
    height: 80px;
    padding: 0;
    overflow: hidden;
    border: 1px solid var(--border);
  }
  button img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
  img[src^='data:image/svg'] {
    background: var(--paper);
    object-fit: contain;
  }
  [popover] {
    max-width: 90vw;
    max-height: 90vh;
    padding: 0;
    border: 0;
    border-radius: 12px;
    &::backdrop {
      background: var(--scrim);
    }
  }
}

.chat {
  flex: 1;
  min-height: 280px;
  form {
    flex-wrap: wrap;
  }
}
/* The reversed column keeps the thread scrolled to its newest message. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  li {
    align-self: flex-start;
    max-width: 85%;
    padding: 6px 12px;
    border-radius: 14px;
    background: var(--surfaceMuted);
    white-space: pre-wrap;
    &[data-outgoing='true'] {
      align-self: flex-end;
      background: var(--primaryTint);
    }
  }
}
