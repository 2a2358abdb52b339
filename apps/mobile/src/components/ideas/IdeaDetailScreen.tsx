import { getIdeaHue, getIdeaTitle } from "@ringlet/ideas/catalog";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../common/layout/Screen";
import { ScrollContent } from "../common/layout/ScrollContent";
import { StackHeader } from "../common/layout/StackHeader";
import { HeroCard } from "./HeroCard";

type IdeaDetailScreenProps = {
  idea: Idea;
  footnote?: string;
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of a habit idea or a goal idea. */
export function IdeaDetailScreen({ idea, footnote, footer, children }: IdeaDetailScreenProps) {
  const { t } = useTranslation("ideas");

  return (
    <Screen header={<StackHeader title={t(`${idea.kind}.title`)} />} footer={footer}>
      <ScrollContent>
        <HeroCard
          icon={idea.icon}
          hue={getIdeaHue(idea)}
          title={getIdeaTitle(idea)}
          description={idea.why}
          footnote={footnote}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
