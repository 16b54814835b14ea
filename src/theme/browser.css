/* The page around the app. Phones get their fonts from the native projects. */

@font-face {
  font-family: Poppins-Regular;
  src: url('../assets/fonts/Poppins-Regular.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins-SemiBold;
  font-weight: 600;
  src: url('../assets/fonts/Poppins-SemiBold.woff2') format('woff2');
  font-display: swap;
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: 700;
  src: url('../assets/fonts/Poppins-Bold.woff2') format('woff2');
  font-display: swap;
}

/* Scripts that Poppins lacks come from a system font, in the same weight. */
.font-semibold {
  font-weight: 600;
}

.font-bold {
  font-weight: 700;
}

html,
body {
  height: 100%;
  overflow: hidden;
  background: rgb(var(--color-hairline));
  -webkit-font-smoothing: antialiased;
}

#root {
  position: relative;
  display: flex;
  height: 100%;
  max-width: theme('maxWidth.app');
  margin: 0 auto;
  overflow: clip;
  background: rgb(var(--color-page));
}

:where(:focus-visible) {
  outline: 2px solid rgb(var(--color-link));
  outline-offset: 2px;
}
