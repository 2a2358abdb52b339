const REQUEST_PREFIX_PATTERNS = [
  "(i )?(really |just )?((want|need|would like) to|wanna)",
  "i['’]?d like to",
  "(i['’]?m |i am )?trying to",
  "i (should|must)",
  "how (to|do i|can i)",
  "remind me to",
  "help me( to)?(?! with )",
];

const REQUEST_PREFIX_PATTERN = new RegExp(`^(${REQUEST_PREFIX_PATTERNS.join("|")}) +(?=\\S)`, "i");

/** Returns "learn Korean" for "I want to learn Korean". A prefix that nothing follows is kept. */
export function removeRequestPrefix(query: string): string {
  return query.replace(REQUEST_PREFIX_PATTERN, "");
}
