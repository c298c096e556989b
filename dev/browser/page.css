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

/* A covered screen keeps its layout. With `display: none`, its list would measure zero and lose its scroll position. */
#root div[style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
