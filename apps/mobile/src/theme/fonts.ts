import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Fraunces_500Medium } from "@expo-google-fonts/fraunces/500Medium";
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import type { Look } from "@ringlet/domain/appearance/appearanceSchema";

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Fraunces_500Medium,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};

type FontFamilies = Record<"title" | "label" | "body", keyof typeof FONT_ASSETS>;

export const FONT_FAMILIES: Record<Look, FontFamilies> = {
  playful: { title: "Nunito_800ExtraBold", label: "Nunito_700Bold", body: "Nunito_600SemiBold" },
  calm: { title: "Fraunces_500Medium", label: "Figtree_600SemiBold", body: "Figtree_400Regular" },
};
