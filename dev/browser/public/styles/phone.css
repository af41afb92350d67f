#phone {
  position: relative;
  flex: none;
  width: var(--phone-width, 393px);
  height: min(var(--phone-height, 852px), 100dvh - 48px);
  overflow: clip;
  isolation: isolate;
  border-radius: var(--phone-corner);
  box-shadow:
    0 0 0 9px #07090b,
    0 0 0 11px light-dark(#8c99a5, #4a5661),
    0 24px 60px 6px rgb(12 24 32 / 0.3);
}

#root {
  display: flex;
  height: 100%;
  isolation: isolate;
}

#system {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 116px 1fr;
  place-items: center;
  font:
    15px TextStrong,
    system-ui,
    sans-serif;

  &::before {
    content: '';
    grid-area: 1 / 2;
    width: 100%;
    height: 34px;
    border-radius: 17px;
    background: #07090b;
  }
  &.classic {
    font-size: 12px;
  }
  &.classic::before {
    height: 0;
  }
}

.home-bar {
  position: absolute;
  inset: auto 33% 7px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 84px 14px 40px;
  background: linear-gradient(#14243b, #35506b 62%, #8a6a4f);
  pointer-events: auto;

  &,
  & ~ :is(.status-bar, .home-bar) {
    color: #fff;
  }
  > p {
    margin: 0 0 auto;
    font:
      19px Rounded,
      system-ui,
      sans-serif;
    text-align: center;
  }
  > p time {
    display: block;
    font-size: 84px;
    line-height: 1.1;
  }
  > .button {
    align-self: center;
    min-height: 44px;
    margin-top: 14px;
    padding-inline: 22px;
  }
}

.notices {
  position: absolute;
  inset: 58px 10px auto;
  display: grid;
  gap: 8px;

  .lock-screen & {
    position: static;
  }
  button {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 12px 14px;
    border: 0;
    border-radius: 22px;
    background: var(--card);
    box-shadow: 0 8px 28px rgb(0 0 0 / 0.28);
    color: var(--text);
    font: inherit;
    text-align: left;
    cursor: pointer;
    pointer-events: auto;
    animation: rise 280ms;
  }
  strong {
    display: block;
    font-family: TextStrong, system-ui, sans-serif;
  }
}

.haptic {
  position: absolute;
  inset: 0;
  border: 4px solid var(--secondary);
  border-radius: var(--phone-corner);
  opacity: 0;
  animation: buzz 350ms;

  &.success {
    border-color: var(--accent);
    animation-iteration-count: 2;
  }
}

@keyframes buzz {
  from {
    opacity: 0.6;
  }
}

#phone.bare {
  align-self: end;
  width: 100vw;
  height: calc(100dvh - var(--handle-bar));
  box-shadow: none;
}

/* In a browser the router only puts other tabs behind, where the Tab key still reaches them.
   They keep their size, because Skia can't make a surface without one. */
#root [style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
