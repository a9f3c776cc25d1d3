/* On a phone, a multiline TextInput grows with its text and has no focus ring. */
textarea {
  field-sizing: content;
  outline: none;
}
