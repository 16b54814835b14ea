div[data-map] {
  position: absolute;
  inset: 0;
  /* Keeps the markers' z-index from lifting them over the screen's controls. */
  isolation: isolate;
}

[data-map] .maplibregl-ctrl-bottom-left {
  bottom: var(--covered);
}

[data-map] .maplibregl-ctrl.maplibregl-ctrl-attrib {
  margin: 0 0 4px 14px;
  padding: 0 6px;
  border-radius: 8px;
  background: rgb(var(--color-page) / 0.85);
  font:
    10px/16px Poppins-Regular,
    sans-serif;
}

[data-map] .maplibregl-ctrl-attrib,
[data-map] .maplibregl-ctrl-attrib a {
  color: rgb(var(--color-quiet));
}
