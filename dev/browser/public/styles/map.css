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
  width: min(260px, 100% - 124px);
  margin: 0 auto 26px;
  padding: 5px 30px 2px 10px;
  box-sizing: border-box;
  border: 1px dashed var(--secondary);
  border-radius: 18px;
  background: var(--card);
  font-size: 12.5px;
  text-align: center;

  button {
    cursor: pointer;
  }
  .button {
    min-height: 24px;
    padding: 0;
    background: none;
    color: var(--accent);
  }
  .close {
    position: absolute;
    inset: 2px 2px auto auto;
  }
}
