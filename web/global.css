@font-face {
  font-family: Inter-Regular;
  src: url('./fonts/Inter-Regular.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('./fonts/Inter-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('./fonts/Inter-ExtraBold.woff2');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

:root {
  color-scheme: light dark;
}
:root[data-theme='light'] {
  color-scheme: light;
}
:root[data-theme='dark'] {
  color-scheme: dark;
}

/* The page colours of src/constants/theme.ts, shown until the app has loaded. */
body {
  overflow: hidden;
  background: light-dark(#f9fafb, #0f172a);
}

#root {
  display: flex;
  flex-direction: column;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
}

/* Two tones, so that the ring shows on every phase colour. */
:focus-visible {
  outline: 2px solid CanvasText !important;
  outline-offset: 2px;
  box-shadow: 0 0 0 2px Canvas !important;
}
