import { CATEGORIES, COLLECTIONS } from "@ringlet/ideas/catalog";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { ChipTabs } from "../common/controls/ChipTabs";
import { TextButton } from "../common/controls/TextButton";
import { DeferredContent } from "../common/layout/DeferredContent";
import { Grid } from "../common/layout/Grid";
import { ScrollContent } from "../common/layout/ScrollContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { CategoryCard } from "./CategoryCard";
import { CollectionCard } from "./CollectionCard";
import { CollectionCarousel } from "./CollectionCarousel";
import { Recommendations } from "./Recommendations";

const FILTERS = ["habit", "goal", "collection"] as const;
export type IdeaFilter = (typeof FILTERS)[number];

type IdeaBrowserProps = { filter: IdeaFilter; onFilterChange(filter: IdeaFilter): void };

/** The content of the library while the search field is empty. */
export const IdeaBrowser = memo(function IdeaBrowser({ filter, onFilterChange }: IdeaBrowserProps) {
  const { t } = useTranslation("ideas");
  const isLargeText = useIsLargeText();

  return (
    <ScrollContent>
      <View className="-mb-1">
        <ChipTabs
          label={t("filters.label")}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={onFilterChange}
        />
      </View>
      {filter === "collection" ? (
        <>
          <SectionHeading title={t("collections.title")} />
          <Grid>
            {COLLECTIONS.map((collection) => (
              <CollectionCard key={collection.id} collection={collection} />
            ))}
          </Grid>
        </>
      ) : (
        <>
          <SectionHeading
            title={t("collections.title")}
            trailing={
              !isLargeText && (
                <TextButton
                  label={t("collections.seeAll")}
                  onPress={() => onFilterChange("collection")}
                />
              )
            }
          />
          <CollectionCarousel kind={filter} />
          <Recommendations kind={filter} />
          <SectionHeading title={t("categories.title")} />
          <DeferredContent>
            <Grid>
              {CATEGORIES.map((category) => (
                <CategoryCard key={category.id} category={category} preferredKind={filter} />
              ))}
            </Grid>
          </DeferredContent>
        </>
      )}
    </ScrollContent>
  );
});
