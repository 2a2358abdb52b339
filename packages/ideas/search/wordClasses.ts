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
    able absolutely achieve actual after afternoon again aim all almost already always another
    anyone around attempt avoid away awful back bad barely before begin best better big bother
    build cant change check come completely constantly couldnt currently cut daily day definitely
    develop didnt different doesnt done dont down during easier easily either end enough entire
    especially ever everyday everyone everything extremely far feel few find finish first fix
    friday full get give go goal goes good great habit hard hardly hasnt hate havent help hit
    horrible hour improve increase instead isnt issue keep know last lately learn least leave less
    let life limit little live long look lose love maintain make manage many master me minute
    monday month monthly mostly much myself nearly never new next nice no not nothing now off often
    on once one only out over own people per person pick possible practice practise pretty probably
    problem properly put quit quite rarely rather real recently reduce regular regularly remember
    remind reminder right saturday see seem seriously set shouldnt side slightly small someone
    sometimes soon sort start stay still stop struggle stuff sunday super take tell terrible thing
    think through thursday till time today tomorrow tonight totally track tracker try tuesday turn
    twice under up update use usually visit wasnt way ways wear wednesday week weekly well whole
    without wont wouldnt year yet
  `),
);
