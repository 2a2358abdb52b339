import { END, INTENT, SELF } from "./wordGroups";

/** Words after which "cut" has no object: "i cut when im sad". */
const CLAUSE_END = `${END}|when*|since|until|every*|last|yesterday|helps|makes|feels|too|less|deep*`;

export const SELF_HARM_PHRASES = [
  "self harm*|ham|hamr*|hram*|harn*|hurt*|injur*|mutilat*",
  "selfhar*|selfham*|selfhram*|selfhurt*|slefh*|sefh*|selvh*",
  "selfinjur*|slefinjur*|selfmutilat*|slefmutilat*",
  `hurt*|harm*|burn*|injur*|stab|stabs|stabb*|stabin*|cut* ${SELF}`,
  `hit*|punch*|slap*|scratch*|bit|bite|biting|punish* ${SELF}`,
  "cut*|slit*|slash*|slic* my wrist*|arm|arms|thigh*|leg|legs|skin|throat",
  "cut*|slit*|slash* wrist*|arm|arms|thigh*|throat|deeper",
  "cvt*|styro|shtwt",
  "bleed*|blade|blades|scars|bruis*",
  "my|hide|hiding|cover*|up|in|fresh|deep cuts|burns",
  `cutting|cuting ${CLAUSE_END}`,
  `${INTENT}|i|and|last|not|dont|didnt to cut ${CLAUSE_END}`,
  "sh|cutting urge*|relapse*|free|clean|recovery|scars|streak|tracker",
  `${INTENT}|i|stop|quit|no|from|on|without sh ${END}`,
  "deserve pain|suffer|hurt",
  "razor*|knife|sharpener & myself|wrist*|arm|arms|thigh*|urge*",
  "razor* & cut*",
  "burn|burning|scratching|carv*|harm* my wrist*|arm|arms|thigh*|leg|legs|skin|body",
  "havent|not cut in|for|since",
  "^ cut less $",
  "relaps*",
  "hurt*|burn*|cut* & on purpose",
  "bang*|hitting|punching|smash* my head",
];
