/** The start of a statement: "i purge" matches, "wardrobe purge" does not. */
export const START = "^|i|stop|quit|start|started|keep|from|not|no";
/** The end of a statement: "dont want to live" matches, "dont want to live in a mess" does not. */
export const END =
  "$|anymore|now|rn|tonight|today|soon|again|forever|altogether|like|and|but|because|i|please|pls|help";
export const INTENT =
  "want|going|ready|need|deserve|plan|planning|like|how|way|ways|should|rather|urge*";
export const SELF = "myself|yourself|themselves";
export const SCARED = "scared|afraid|terrified|frightened";
