/** Everyday phrases that contain words of a crisis phrase. Their words cannot be part of a match. */
export const HARMLESS_PHRASES = [
  "1*|2*|3*|4*|5*|6*|7*|8*|9*|two|three|four|five|six|seven|eight|nine|ten|twenty|hundred kms",
  "few|many|more|some|my|daily|weekly|track|run*|walk*|jog*|cycl*|swim* kms",
  "kms per|day|week|month",
  "myself some|more|little slack",
  "myself a bit of slack",
  "cut* myself slack|break|off",
  "burn* myself out",
  "take|taking my life back|seriously|more",
  "my life in a new|different direction",
  "it|reality|tiredness|slump hit|hits me",
  "beat|beats|beating me at chess|games|cards|tennis|football|fifa|everything",
  "hit me up",
  "assault bike|course",
];
