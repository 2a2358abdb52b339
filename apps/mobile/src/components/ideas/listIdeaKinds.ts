import type { Idea } from "@ringlet/ideas/ideaSchema";

/** Returns both kinds, with `preferredKind` first. */
export function listIdeaKinds(preferredKind?: Idea["kind"]): Idea["kind"][] {
  return preferredKind === "goal" ? ["goal", "habit"] : ["habit", "goal"];
}
