.map,
.map-canvas {
  position: absolute;
  inset: 0;
  overflow: clip;
}

.map {
  canvas {
    outline: none;
  }
  .maplibregl-marker {
    pointer-events: none;
  }
}

.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  background: none;

  &:is(button) {
    cursor: pointer;
    pointer-events: auto;
  }
}

.map-credit {
  position: absolute;
  left: 8px;
  margin: 0 0 6px;
  padding: 1px 7px;
  border-radius: 8px;
  background: var(--glass);
  font-size: 10px;

  a {
    color: var(--text);
    text-decoration: none;
  }
}

.map-blank {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  justify-items: center;
  gap: 8px;
  width: min(196px, 100% - 182px);
  margin: 0 auto 36px;
  padding: 10px 26px;
  border: 1px dashed var(--secondary);
  border-radius: 18px;
  background: var(--card);
  font-size: 12.5px;
  text-align: center;

  button {
    cursor: pointer;
  }
  .button {
    margin-inline: -16px;
  }
  .close {
    position: absolute;
    inset: 2px 2px auto auto;
  }
}
