import { useState } from "react";
import { DisclosureHeading } from "./DisclosureHeading";
import type { ListSection } from "./GroupedList";

/** Returns one collapsible section of `rows`, or no section when `rows` is empty. */
export function useCollapsibleSection<Row>(
  key: string,
  title: string,
  rows: readonly Row[],
  { isInitiallyExpanded = false } = {},
): ListSection<Row>[] {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (rows.length === 0) return [];

  const heading = (
    <DisclosureHeading title={title} isExpanded={isExpanded} onChange={setIsExpanded} />
  );
  return [{ key, heading, data: isExpanded ? rows : [] }];
}
