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

body {
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
