import { useNavigation } from "@react-navigation/native";
import { createNameFromQuery } from "@ringlet/ideas/createNameFromQuery";
import type { Idea } from "@ringlet/ideas/ideaSchema";
import { useTranslation } from "react-i18next";
import { SECTION_APPEARANCE } from "../../theme/sectionAppearance";
import { Button } from "../common/controls/Button";
import { SectionHeading } from "../common/layout/SectionHeading";
import { ListRow } from "../common/lists/ListRow";
import { RowGroup } from "../common/lists/RowGroup";
import { listIdeaKinds } from "./listIdeaKinds";

type CreateFromQueryProps = { query: string; preferredKind?: Idea["kind"] };

/** The last rows of every result list. Each opens an editor with `query` as the name. */
export function CreateFromQuery({ query, preferredKind }: CreateFromQueryProps) {
  const { t } = useTranslation("ideas");
  const navigation = useNavigation();
  const name = createNameFromQuery(query);

  function openEditor(kind: Idea["kind"]) {
    if (kind === "habit") navigation.navigate("HabitEditor", { draft: { name } });
    else navigation.navigate("GoalEditor", { draft: { title: name } });
  }

  return (
    <>
      <SectionHeading title={t("search.create.heading")} />
      <RowGroup>
        {listIdeaKinds(preferredKind).map((kind) => (
          <ListRow
            key={kind}
            {...SECTION_APPEARANCE[kind === "habit" ? "habits" : "goals"]}
            title={t("search.create.title", { name })}
            subtitle={t(`search.create.${kind}`)}
            onPress={() => openEditor(kind)}
          />
        ))}
      </RowGroup>
      {/* `isCrisisQuery` misses indirect wording, so Support is reachable from every search. */}
      <Button
        variant="plain"
        label={t("search.findSupport")}
        onPress={() => navigation.navigate("Support")}
      />
    </>
  );
}
