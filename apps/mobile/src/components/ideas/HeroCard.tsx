import type { Hue, IconName } from "@ringlet/domain/appearance/appearanceSchema";
import { ITEM_ICONS } from "../../theme/itemIcons";
import { AppText } from "../common/display/AppText";
import { Icon } from "../common/display/Icon";
import { RingMotifCard } from "./RingMotifCard";

type HeroCardProps = {
  icon: IconName;
  hue: Hue;
  title: string;
  description: string;
  footnote?: string;
};

/** The heading of an idea, a category or a collection. */
export function HeroCard({ icon, hue, title, description, footnote }: HeroCardProps) {
  return (
    <RingMotifCard hue={hue} motifSize={104} className="gap-1 p-5">
      <Icon icon={ITEM_ICONS[icon]} hue={hue} size={40} />
      <AppText role="heading" variant="display" className="mt-2">
        {title}
      </AppText>
      <AppText>{description}</AppText>
      {footnote ? (
        <AppText variant="control" className="mt-1">
          {footnote}
        </AppText>
      ) : null}
    </RingMotifCard>
  );
}
