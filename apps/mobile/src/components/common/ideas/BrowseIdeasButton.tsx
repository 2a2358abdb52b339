import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { Button } from "../controls/Button";

type BrowseIdeasButtonProps = { kind: "habit" | "goal" | "chore"; onPress(): void };

/** The action in the `EmptyState` of a list of `kind`. */
export function BrowseIdeasButton({ kind, onPress }: BrowseIdeasButtonProps) {
  const { t } = useTranslation("ideas");

  return (
    <Button variant="secondary" icon={Lightbulb} label={t(`browse.${kind}`)} onPress={onPress} />
  );
}
