/* A phone draws neither the browser's focus ring in text inputs nor its scroll bars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
