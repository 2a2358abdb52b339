import type { NavigatorScreenParams } from "@react-navigation/native";
import type { TodayTabParamList } from "./routes";

/**
 * Returns params that show Today at the top of All: a `state` param remounts the filters' lists.
 * React Navigation applies each params object only once, so this cannot be a constant.
 */
export function createTodayResetParams(): NavigatorScreenParams<TodayTabParamList> {
  return { state: { routes: [{ name: "all" }] } };
}
