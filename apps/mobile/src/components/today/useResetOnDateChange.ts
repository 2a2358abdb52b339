import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { useEffect, useRef } from "react";
import { createTodayResetParams } from "../../navigation/createTodayResetParams";
import type { RootTabParamList } from "../../navigation/routes";

/** Shows the top of All when `date` changes. Unlike `navigate`, `setParams` closes no open screen. */
export function useResetOnDateChange(date: LocalDate): void {
  const navigation = useNavigation<BottomTabNavigationProp<RootTabParamList, "Today">>();
  const previousDate = useRef(date);

  useEffect(() => {
    if (date !== previousDate.current) navigation.setParams(createTodayResetParams());
    previousDate.current = date;
  }, [date, navigation]);
}
