/* The colour variables and fonts are the app's own. They arrive with the bundle. */

body {
  --handle-bar: 28px;

  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(32px, 5vw, 72px);
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: color-mix(in srgb, var(--fog) 65%, var(--background));
  color: var(--text);
  font:
    14px/1.4 Text,
    system-ui,
    sans-serif;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#curtain {
  position: fixed;
  inset: 0;
  z-index: 10;
  display: grid;
  place-content: center;
  justify-items: center;
  padding: 24px;
  background: light-dark(#f1f4f6, #0b1014);
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;

  h1 {
    margin: 20px 0 4px;
    font-size: 26px;
  }
  p {
    max-width: 28em;
    margin: 0;
    opacity: 0.72;
  }
  &[aria-busy='true'] img {
    animation: breathe 1.2s ease-in-out infinite alternate;
  }
}

@keyframes breathe {
  to {
    opacity: 0.45;
  }
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 8px;
  }
}

@media (prefers-reduced-motion: reduce) {
  :is(#curtain, #system, #panel) * {
    animation-duration: 0s !important;
    transition: none !important;
  }
}
