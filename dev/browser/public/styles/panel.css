.panel {
  display: flex;
  flex-direction: column;
  width: 404px;
  height: min(874px, 100dvh - 26px);
  overflow: clip;
  border-radius: 28px;
  background: var(--background);
  box-shadow: 0 0 0 1px var(--glassEdge);

  * {
    box-sizing: border-box;
  }
  :is(h2, h3, p) {
    margin: 0;
  }
  strong {
    font-family: TextStrong, system-ui, sans-serif;
  }
  a {
    color: var(--accent);
    overflow-wrap: anywhere;
  }
}

.panel-head {
  display: grid;
  gap: 12px;
  padding: 16px 16px 0;
  background: var(--card);
  box-shadow: 0 1px var(--separator);
}

.panel-title {
  display: flex;
  align-items: center;
  gap: 10px;

  h2 {
    flex: 1;
    font:
      22px RoundedHeavy,
      system-ui,
      sans-serif;
  }
  time {
    color: var(--secondary);
    font-size: 13px;
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
}

.hero {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 66px;
  padding: 10px 16px;
  border: 0;
  border-radius: 20px;
  background: var(--accentSoft);
  font: inherit;
  font-variant-numeric: tabular-nums;
  text-align: left;

  > span {
    flex: 1;
    font-size: 13px;
  }
  .panel & strong {
    display: block;
    font:
      18px Rounded,
      system-ui,
      sans-serif;
  }
  &:is(button) {
    background: var(--accent);
    color: var(--onAccent);
  }
  .button {
    background: var(--card);
  }
}

.hint {
  display: flex;
  align-items: start;
  gap: 8px;
  padding: 10px 8px 10px 14px;
  border-radius: 16px;
  background: var(--earnedSoft);
  animation: rise 280ms;

  p {
    flex: 1;
    font-size: 13px;
  }
  strong {
    display: block;
    color: var(--earned);
  }
}

.tabs {
  display: flex;
  margin-inline: -8px;

  button {
    position: relative;
    display: grid;
    flex: 1;
    justify-items: center;
    gap: 2px;
    padding: 6px 0 9px;
    border: 0;
    background: none;
    color: var(--secondary);
    font:
      11.5px TextStrong,
      system-ui,
      sans-serif;
  }
  [aria-selected='true'] {
    color: var(--accent);
    box-shadow: inset 0 -2px var(--accent);
  }
  .count {
    position: absolute;
    top: 0;
    left: calc(50% + 5px);
    min-width: 16px;
    border-radius: 8px;
    background: var(--accent);
    color: var(--onAccent);
    line-height: 16px;
  }
}

.panel-body {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 18px;
  padding: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.scenario {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: -4px -8px;
  padding: 6px 8px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;

  &:hover {
    background: var(--background);
  }
  > :first-child {
    display: grid;
    flex: none;
    place-items: center;
    width: 26px;
    height: 26px;
    border-radius: 8px;
    background: var(--accentSoft);
    color: var(--accent);
    font-family: Rounded, system-ui, sans-serif;
  }
}

.parcel {
  display: grid;
  gap: 8px;

  & + & {
    padding-top: 12px;
    border-top: 1px solid var(--separator);
  }
  :is(img, video) {
    max-width: 100%;
    max-height: 220px;
    border-radius: 10px;
  }
  pre {
    margin: 0;
    padding: 10px 12px;
    border-radius: 10px;
    background: var(--background);
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

.drawer-only {
  display: none;
}

@media (width < 880px) {
  body {
    gap: 0;
  }
  .drawer-only {
    display: block;
  }
  .panel {
    position: fixed;
    inset: 0 0 0 auto;
    width: min(404px, 100vw);
    height: auto;
    border-radius: 0;
    box-shadow: 0 0 40px rgb(0 0 0 / 0.35);
    animation: rise 200ms;

    &:not(.open) {
      display: none;
    }
  }
  .drawer-handle {
    position: fixed;
    top: 38%;
    right: 0;
    padding: 14px 5px;
    border: 0;
    border-radius: 12px 0 0 12px;
    background: var(--text);
    color: var(--card);
    font:
      12px/14px TextStrong,
      system-ui,
      sans-serif;
    writing-mode: vertical-rl;
  }
}

/* The app fills the window here, so the handle is a bar above it and covers nothing. */
.bare + #panel .drawer-handle {
  top: 0;
  width: 100vw;
  height: var(--handle-bar);
  padding: 0;
  border-radius: 0;
  writing-mode: initial;

  &::after {
    content: ' ▾' / '';
  }
}
