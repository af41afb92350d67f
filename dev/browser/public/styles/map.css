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
  inset: 22% 0 auto;
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 216px;
  margin: auto;
  padding: 12px;
  border: 1px dashed var(--secondary);
  border-radius: 18px;
  background: var(--card);
  font-size: 12.5px;
  text-align: center;

  .button {
    cursor: pointer;
  }
}
