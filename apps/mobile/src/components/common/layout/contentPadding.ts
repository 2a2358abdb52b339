/** The bottom padding lets the last row scroll clear of the snackbar. */
export const CONTENT_PADDING = { paddingTop: 4, paddingHorizontal: 16, paddingBottom: 128 };

/** The distance kept between the caret and the keyboard: a footer and a field's error text. */
export const CARET_CLEARANCE = 132;
