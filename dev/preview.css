/* A phone draws neither the browser's focus ring in text inputs nor its scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web colours the thumb of a switch that is on teal, whatever `thumbColor` says. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* On a phone, text in a row shrinks only when its style says so, and then also below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
