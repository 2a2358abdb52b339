export const SUPPORT_PHRASES = [
  "crisis line|text|support|help",
  "in crisis",
  "^ crisis|988 $",
  "hotline|helpline|samaritans|childline|nspcc",
];
