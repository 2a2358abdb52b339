import { EASY_START_IDEAS, type StarterOption } from "@ringlet/ideas/starterPacks";
import { completeOnboarding } from "@ringlet/store/onboarding/onboardingThunks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../hooks/storeHooks";

export type OnboardingPageProps = {
  /** Called just before `onboarded` turns true, with the tab to open. */
  onComplete(initialTab: "Today" | "Home"): void;
};

export function useOnboardingPage({ onComplete }: OnboardingPageProps) {
  const { t } = useTranslation("rooms");
  const dispatch = useAppDispatch();
  const [selectedOptions, setSelectedOptions] = useState<StarterOption[]>([]);

  function toggleOption(option: StarterOption) {
    setSelectedOptions((options) =>
      options.includes(option)
        ? options.filter(({ id }) => id !== option.id)
        : [...options, option],
    );
  }

  function addSelection() {
    const habitIdeas = selectedOptions.filter((option) => option.kind === "habit");
    const rooms = selectedOptions
      .filter((option) => option.kind === "room")
      .map(({ id: type }) => ({ type, name: t(`types.${type}`) }));
    onComplete("Today");
    dispatch(completeOnboarding({ habitIdeas, rooms }));
  }

  function addEasyStart() {
    onComplete("Today");
    dispatch(completeOnboarding({ habitIdeas: EASY_START_IDEAS }));
  }

  function skipOnboarding() {
    onComplete("Home");
    dispatch(completeOnboarding());
  }

  return { selectedOptions, toggleOption, addSelection, addEasyStart, skipOnboarding };
}
