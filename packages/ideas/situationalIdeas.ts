/**
 * Ideas that presume a circumstance, such as exams, a debt or a child. Search and browsing list
 * them, but they are recommended only in support of one of the user's goals.
 */
export const SITUATIONAL_IDEA_IDS = [
  "h-driving-theory",
  "h-homework",
  "h-instrument",
  "h-job-search",
  "h-past-paper",
  "h-pet-care",
  "h-play-with-child",
  "h-pray",
  "h-self-test",
  "h-track-money-owed",
  "g-apply-to-study",
  "g-big-assignment",
  "g-catch-up-subject",
  "g-driving-theory",
  "g-exams",
  "g-find-job",
  "g-home-working",
  "g-new-friend",
  "g-new-parent-rest",
  "g-pay-back-debt",
  "g-settle-into-home",
  "g-shift-sleep",
];
