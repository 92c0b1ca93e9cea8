/* A page cannot define env() values, so these rules set the padding of any element that asks for them. */
[style*="env(safe-area-inset-top)"] {
  padding: 47px 0 34px !important;
}

/* A short phone has a plain status bar and no home indicator. */
@media (max-height: 700px) {
  [style*="env(safe-area-inset-top)"] {
    padding: 20px 0 0 !important;
  }
}

/* A phone's scroll indicators take no width. */
.phone-view * {
  scrollbar-width: none;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}
