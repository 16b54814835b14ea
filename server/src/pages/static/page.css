/* The colours are the app's: layout.ts declares each role as a variable. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Poppins-Regular.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Poppins-SemiBold.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Poppins-Bold.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font-family: Poppins, system-ui, sans-serif;
  font-size: 0.875rem;
  line-height: 1.25rem;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}

h1 {
  font-size: 1.5rem;
  line-height: 2rem;
  text-align: center;
  text-wrap: balance;
}

small {
  display: block;
  color: var(--quiet);
  font-size: 0.75rem;
  line-height: 1.125rem;
}

strong,
b {
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.frame {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow: hidden;
  background: var(--page);
}

header {
  padding: 16px 20px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 0 20px 20px;
}

.glow::before {
  content: '';
  position: absolute;
  inset: 0;
  z-index: -1;
  background: radial-gradient(
    340px 260px at 0 0,
    var(--violetSoft),
    transparent
  );
}

.brand {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  border-radius: 22px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}

.message {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto 0;
  text-align: center;
}

.message p {
  max-width: 20rem;
  color: var(--quiet);
  text-wrap: balance;
}

.actions {
  display: grid;
  gap: 10px;
  padding-top: 24px;
  text-align: center;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 26px;
  background: var(--ink);
  color: var(--onInk);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.lime {
  background: var(--lime);
  color: var(--night);
}

.button.outline {
  border-color: var(--ink);
  background: none;
  color: var(--ink);
}

.button:hover {
  opacity: 0.88;
}

.button:active {
  opacity: 0.7;
}

@media (min-width: 520px) {
  body {
    display: grid;
    place-items: center;
    min-height: 100dvh;
    padding: 24px;
    background:
      radial-gradient(60vw 70vh at 0 0, var(--violetSoft), transparent),
      radial-gradient(60vw 70vh at 100% 100%, var(--limeSoft), transparent),
      var(--page);
  }

  .frame {
    width: 450px;
    min-height: 560px;
    border: 1px solid var(--cardEdge);
    border-radius: 32px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 0.14);
  }
}
