import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { Chore } from "@ringlet/domain/recurringItems/choreSchema";
import choreIdeaGroups from "./data/choreIdeas.json";

export type ChoreIdea = Pick<Chore, "id" | "title" | "everyN" | "unit" | "icon" | "hue">;

type BundledGroup = { id: string; name: string; hue: Hue; ideas: Omit<ChoreIdea, "hue">[] };

// choreIdeas.test.ts validates the file, so a launch does not have to.
export const CHORE_IDEA_GROUPS = (choreIdeaGroups as BundledGroup[]).map((group) => ({
  ...group,
  ideas: group.ideas.map((idea): ChoreIdea => ({ ...idea, hue: group.hue })),
}));

export function findChoreIdea(ideaId: string | undefined): ChoreIdea | undefined {
  return CHORE_IDEA_GROUPS.flatMap(({ ideas }) => ideas).find(({ id }) => id === ideaId);
}
