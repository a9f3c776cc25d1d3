/* On a phone, a multiline TextInput grows with its text and has no focus ring. */
textarea {
  field-sizing: content;
  outline: none;
}

/* The browser's own image drag would cancel a gesture that starts on an image. */
img {
  pointer-events: none;
}
