/* Makes the browser's inputs and scroll views behave as a phone's do. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* Scrolling sideways past the edge of a list must not go back in the browser's history. */
html,
body {
  overscroll-behavior: none;
}

/* A covered screen keeps its layout. With `display: none`, its list would measure zero and lose its scroll position. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
