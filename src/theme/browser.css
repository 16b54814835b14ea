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
  background:
    radial-gradient(at 0 0, rgb(var(--color-violet-soft)), transparent 50%),
    radial-gradient(at 100% 100%, rgb(var(--color-lime-soft)), transparent 50%),
    rgb(var(--color-page));
  -webkit-font-smoothing: antialiased;
}

#root {
  position: relative;
  display: flex;
  height: 100%;
  max-width: theme('maxWidth.app');
  margin: 0 auto;
  overflow: clip;
  box-shadow: 0 0 0 1px rgb(var(--color-hairline));
  background: rgb(var(--color-page));
}

:where(:focus-visible) {
  outline: 2px solid rgb(var(--color-link));
  outline-offset: 2px;
}
