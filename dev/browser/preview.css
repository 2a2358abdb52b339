/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A browser ignores maxFontSizeMultiplier. These rules scale AppText's capped variants as a phone does. */
html .text-display {
  font-size: min(1.875rem, 1.4 * 30px);
  line-height: calc(38 / 30);
}

html .text-title {
  font-size: min(1.5rem, 1.6 * 24px);
  line-height: calc(32 / 24);
}

html .text-cell {
  font-size: min(0.9375rem, 1.25 * 15px);
  line-height: calc(20 / 15);
}

html .text-micro {
  font-size: min(0.75rem, 1.2 * 12px);
  line-height: calc(16 / 12);
}
