/** The bottom padding lets the last row scroll clear of the snackbar. */
export const CONTENT_PADDING = { paddingTop: 4, paddingHorizontal: 16, paddingBottom: 128 };

export const SPACED_CONTENT_STYLE = { ...CONTENT_PADDING, gap: 12 };
