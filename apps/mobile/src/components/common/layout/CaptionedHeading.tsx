import { AppText } from "../display/AppText";
import { SectionHeading } from "./SectionHeading";

export function CaptionedHeading({ title, caption }: { title: string; caption: string | null }) {
  const captionText = caption !== null && (
    <AppText variant="caption" tone="textSecondary" className="my-3 text-right">
      {caption}
    </AppText>
  );
  return <SectionHeading title={title} trailing={captionText} />;
}
