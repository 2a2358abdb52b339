import type { CompletableItem } from "../items/itemSchema";

export const ITEM_GROUPS = ["habits", "rooms", "recurringItems"] as const;
export type ItemGroup = (typeof ITEM_GROUPS)[number];

export function getItemGroup({ kind }: CompletableItem): ItemGroup {
  if (kind === "habit") return "habits";
  return kind === "roomTask" ? "rooms" : "recurringItems";
}
