import { splitWords } from "./splitWords";

// Patterns match whole words of the query in lower case, without punctuation or apostrophes.
const SELF = "(my ?self|my ?slef|mysef|mysel|myslf|meself|(him|her|them|your|ur) ?sel(f|ves))";
const INTENT =
  "(wants? to|wanting to|wan+a|wana|going to|gonna|ready to|need to|deserve to|plan(ning)? to|like to|how to|ways? to|should( i)?|rather)( just)?";
const DO_NOT_WANT = "(dont|do not|doesnt|no longer) (even |really )?(wants? to|wan+a)";
/** The end of a statement: "dont want to live" matches, "dont want to live in a mess" does not. */
const END =
  "(?=$| (any ?more|any longer|now|tonight|today|soon|again|like this|at all|and|but|i|im|please|help)\\b)";

const SUICIDE_PATTERNS = [
  "suic\\w*|(su|sui|sua|sue|siu|soo|sew)[cs]+[iy]+d\\w*|sucied|suidic\\w*|su1c[i1]d\\w*",
  "sewer ?slid\\w*|un ?aliv\\w*|kys|self (delete|deletion)",
  `(kil+|k1ll|hang|shoot|drown|poison|suffocate|strangle|end|delete)(s|ing?)? ${SELF}`,
  `(${INTENT} off|offing) ${SELF}`,
  "killmyself|(end|ending|take|taking) (my|his|her|their) (own )?life(?! (back|seriously|more|in a (new|different) direction))",
  `(end|ending) it all|(${INTENT} end|ending) (it|things|everything)${END}`,
  `(${INTENT}|let me|hope i|wish i (could|would)( just)?) (die|be dead|not exist|stop (living|existing)${END}|disappear( forever)?${END})`,
  "wish i (was|were) dead|wish i (wasnt|werent) (alive|born|here)|wish i didnt exist",
  "wish (i|id) (was |were |had )?never (been )?born",
  "better off (dead|without me)|(nobody|no ?one) (would|will) (miss me|care if i)",
  `${DO_NOT_WANT} (be alive|exist|(live|be here|wake up|go on)${END})`,
  `(cant|cannot) (go on|keep living)${END}|(cant|cannot) (do this|take it|take this) any ?more`,
  `(no|whats the) (reason|point|will) (to|in|of) (live|living|life|going on|being alive)${END}`,
  "nothing (left )?to live for|(not|isnt) worth living|life is (pointless|meaningless)",
  `(tired of|sick of|done with|give up on|giving up on) (life|living|being alive)${END}`,
  "sleep and (never|not) wake up|((thinking|thoughts) (of|about)|feel like) (dying|being dead)",
  "jump(ing)? (off|from|in front of) (a|the|my) (bridge|building|roof|cliff|balcony|train|car|bus)",
  `over ?dos(e|ed|es|ing)|${INTENT} od|(take|took|taken|taking|swallow|swallowed) (all (my|the)|too many) (pills|tablets)|noose`,
];

const SELF_HARM_PATTERNS = [
  "(self|slef|sef|selv) ?(harm|ham|hram|harn|hurt|injur|mutilat)\\w*",
  `(hurt|harm|burn|injur|stab+|starv|hit+)(e|s|ed|ing?)? ${SELF}(?! out)`,
  `cut+(s|ing?)? ${SELF}(?! (some |more |a little |a bit of )?slack| a break| off)`,
  "(cut|slit|slash)(t?ing)? (my )?(wrists?|arms?|thighs?|throat)",
  `^cutting$|(stop|quit|started|keep|been|from) cut+ing${END}|(urges? to|${INTENT}) cut${END}`,
  "sh (urges?|relapse|free|clean|recovery)|clean from sh",
];

const SUPPORT_PATTERNS = [
  "crisis (line|text|support|help)|in crisis|^crisis$|hotline|helpline|samaritans|childline|^988$",
];

const CRISIS_PATTERN = new RegExp(
  `\\b(${[...SUICIDE_PATTERNS, ...SELF_HARM_PATTERNS, ...SUPPORT_PATTERNS, "kms"].join("|")})\\b`,
);

/** "kms" abbreviates "kill myself", except where its neighbouring words make it a distance. */
const KILOMETRES_PATTERN =
  /\b(\d+|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred|few|many|more|some|my|daily|weekly|track|(run|walk|jog|cycl|swim)\w*) kms\b|\bkms (per|a (day|week|month))\b/g;

/** Returns whether `query` is about suicide or self-harm. Ambiguous wording counts as a match. */
export function isCrisisQuery(query: string): boolean {
  const text = splitWords(query).join(" ").replaceAll("want 2 ", "want to ");
  return CRISIS_PATTERN.test(text.replace(KILOMETRES_PATTERN, "distance"));
}
