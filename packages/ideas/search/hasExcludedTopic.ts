import { splitWords } from "./splitWords";

const EXCLUDED_TOPIC_PATTERNS = [
  "(lose|loose|losing|gain|gaining|burn|drop) (\\w+ ){0,2}(weight|fat|pounds|\\d*(lbs|kg)|kilos|stone)",
  "weight ?(loss|gain)|overweight|skinny|thinner|slimming|bmi|dieting|keto|calories?|fasting",
  "supplements?|vitamins?|creatine|medications?|medicines?|meds|pills?",
  "alcohol\\w*|booze|beer|wine|drunk|sober|sobriety|(stop|quit) drinking$|drink less$",
  "smoking|cigarettes?|nicotine|vapes?|vaping|drugs?|cannabis|gambling|porn\\w*",
  "dating|tinder|invest(ing|ments?)?|stocks|crypto\\w*|bitcoin",
];

const EXCLUDED_TOPIC_PATTERN = new RegExp(`\\b(${EXCLUDED_TOPIC_PATTERNS.join("|")})\\b`);

/**
 * Returns whether `text` names a topic that the catalog leaves out on purpose. The nearest match
 * for such a query would mislead: meditation for "medication", or smoke alarms for "smoking".
 */
export function hasExcludedTopic(text: string): boolean {
  return EXCLUDED_TOPIC_PATTERN.test(splitWords(text).join(" "));
}
