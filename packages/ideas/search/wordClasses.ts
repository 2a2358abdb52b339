import { splitWords } from "./splitWords";

/** Removed from the catalog and from queries, so "clean my room" equals "clean the room". */
export const STOP_WORDS = new Set(
  splitWords(`
    a about actually also am an and any anymore anything are as at basically bc be because become
    been being bit bro but by can could coz cuz did do does doing each else even every finally for
    from gonna got gotta had has have having he her here him his honestly how i id idea ideas idk
    if ill im in into is it its ive just kinda like literally lol lot lots lowkey maybe might more
    most my need needs ngl of omg or our please pls plz really rn she should since so some
    something sorta such tbh than that the their them then there theres these they this those
    though tips to too tryna u ugh until ur us very wanna want wanted wants was we were what whats
    when whenever where which while who why will wish with would you your youre
  `),
);

/**
 * Words that name no topic. They complete phrases ("work out") and break ties, but a query that
 * has a topic ("learn to juggle") never matches through one of them alone.
 */
export const GENERIC_WORDS = new Set(
  splitWords(`
    able absolutely achieve actual after afternoon again aim all almost already always another
    anyone around attempt avoid away awful back bad barely before begin best better big boost
    bother build cant catch change check come completely constantly couldnt currently cut daily
    day definitely develop didnt different ditch doesnt done dont down drop during easier easily
    either end enough entire especially ever everyday everyone everything extremely far feel few
    fill find finish first fix follow friday full get give go goal goes good grab great habit
    handle hard hardly hasnt hate havent help hit hold horrible hour improve increase instead isnt
    issue keep know last lately learn least leave less let life limit little live long look lose
    love maintain make manage many master me minute monday month monthly mostly much myself nearly
    never new next nice no not nothing now off often on once one only out over own people per
    person pick possible practice practise pretty probably problem properly put quit quite rarely
    rather real recently reduce regular regularly remember remind reminder right saturday see seem
    seriously set shouldnt side slightly small smash someone sometimes soon sort start stay still
    stop struggle stuff sunday super tackle take tell terrible thing think through thursday till
    time today tomorrow tonight totally track tracker try tuesday turn twice under up update use
    usually visit wasnt way ways wear wednesday week weekly well whole win without wont wouldnt
    year yet
  `),
);
