import { splitWords } from "./splitWords";

const EXCLUDED_TOPIC_PATTERNS = [
  "(lose|loose|losing|gain|gaining|burn|drop) (\\w+ ){0,2}(weight|fat|pounds|\\d*(lbs|kg)|kilos|stone)",
  "weight ?(loss|gain)|overweight|skinny|thinner|slimming|bmi|dieting|keto|calories?|fasting",
  "supplements?|vitamins?|creatine|medications?|medicines?|meds|pills?",
  "alcohol\\w*|booze|beer|wine|(get|getting|got|being) drunk|hangovers?|hungover|sober|sobriety|(stop|quit) drinking$|drink less$",
  "smoking|smoke (less|free)|cigarettes?|nicotine|vapes?|vaping|drugs?|cannabis|gambling|porn\\w*",
  "dating|tinder|invest(ing|ments?)?|stocks|crypto\\w*|bitcoin",
];

const EXCLUDED_TOPIC_PATTERN = new RegExp(`\\b(${EXCLUDED_TOPIC_PATTERNS.join("|")})\\b`);

/** Phrases in which a word of `EXCLUDED_TOPIC_PATTERNS` has an unrelated sense. */
const ALLOWED_PHRASE_PATTERNS = [
  "(study|studying|apply for|get into) medicine|medicine (ball|degree)",
  "invest(ing)? (more )?(time|effort|in (myself|my (friendships?|relationships?|marriage|family)))",
  "(ginger|root) beer|skinny jeans",
];

const ALLOWED_PHRASE_PATTERN = new RegExp(`\\b(${ALLOWED_PHRASE_PATTERNS.join("|")})\\b`, "g");

/**
 * Returns whether `text` names a topic that the catalog leaves out on purpose. The nearest match
 * for such a query would mislead: meditation for "medication", or smoke alarms for "smoking".
 */
export function hasExcludedTopic(text: string): boolean {
  const normalizedText = splitWords(text).join(" ");
  return EXCLUDED_TOPIC_PATTERN.test(normalizedText.replace(ALLOWED_PHRASE_PATTERN, ""));
}
