import { splitWords } from "./splitWords";

/** Removed from the catalog and from queries, so "clean my room" equals "clean the room". */
export const STOP_WORDS = new Set(
  splitWords(`
    a about actually also am an and any anymore anything are as at basically be because become
    been being bit but by can could did do does doing each else even every finally for from gonna
    got had has have having he her here him his honestly how i id idea ideas if ill im in into is
    it its ive just kinda like literally lot lots maybe might more most my need needs of or our
    please really she should since so some something such than that the their them then there
    theres these they this those though tips to too until us very wanna want wanted wants was we
    were what whats when whenever where which while who why will wish with would you your youre
  `),
);

/**
 * Words that name no topic. They complete phrases ("work out") and break ties, but a query that
 * has a topic ("learn to juggle") never matches through one of them alone.
 */
export const GENERIC_WORDS = new Set(
  splitWords(`
    after again all always anyone around away back bad before best better big bother build cant
    change constantly cut daily day didnt different doesnt done dont down easier end enough ever
    everyday everyone everything far feel few find finish first fix friday get give go goal goes
    good great habit hard hate help hour improve increase issue keep know last learn leave
    less life limit little live long look lose love make manage many me minute monday month
    monthly much myself never new next nice no not nothing now off often on once one only out over
    own people person practice practise problem properly put quit reduce regular regularly right
    see seem set side small someone start stay still stop struggle stuff take tell thing think
    through thursday time today tomorrow tonight track try tuesday turn twice up use visit way
    ways wednesday week weekly well whole without wont year
  `),
);
