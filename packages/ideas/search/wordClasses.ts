import { splitWords } from "./splitWords";

/** Removed from the catalog and from queries, so "clean my room" equals "clean the room". */
export const STOP_WORDS = new Set(
  splitWords(`
    a about actually also am an and any anymore are as at be because become been being bit but by
    can could did do does doing each every finally for from get gets getting gonna got had has have
    having he her here him his how i id idea ideas if ill im in into is it its ive just kinda like
    lot lots maybe might more most my need needs of or our please really she should so some
    something than that the their them then there these they this those tips to too us very wanna
    want wanted wants was we were what whats when where which while who why will wish with would
    you your
  `),
);

/**
 * Words that name no topic. They complete phrases ("work out") and break ties, but a query that
 * has a topic ("learn to juggle") never matches through one of them alone.
 */
export const GENERIC_WORDS = new Set(
  splitWords(`
    after again all always around away back bad before best better big build cant constantly cut
    daily day days didnt doesnt done dont down end enough ever everyday everything feel feeling
    feels few find finish first fix give go goal goals goes going good great habit habits hard hate
    help hour hours improve increase keep keeping keeps know learn learning less life limit little
    long look looking love make making manage many me minute minutes month monthly much myself
    never new next no not nothing now off often on once one out over own people person practice
    practise properly put quit reduce regular regularly right set someone start starting stay still
    stop struggle struggling stuff take taking thing things through time times today track try
    trying twice up use using way ways week weekly well without wont year
  `),
);
