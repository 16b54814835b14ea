.dev-panel {
  height: 100vh;
  overflow-y: auto;
}

/* The app stays centred, where its sheets open. */
body:has(.dev-panel.beside) {
  display: grid;
  grid-template: 100% / 1fr theme('maxWidth.app') minmax(0, 1fr);
}

body:has(.dev-panel.beside) #root {
  grid-column: 2;
  width: 100%;
}

.dev-panel.beside {
  max-width: 380px;
}

body:has(.dev-panel.instead) #root {
  display: none;
}
