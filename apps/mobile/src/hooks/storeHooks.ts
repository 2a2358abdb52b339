import type { AppStore } from "@ringlet/store/openStore";
import type { AppDispatch, RootState } from "@ringlet/store/storeTypes";
import { selectToday } from "@ringlet/store/today/todaySlice";
import { useDispatch, useSelector, useStore } from "react-redux";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the local date, and re-renders when it changes. */
export function useToday() {
  return useAppSelector(selectToday);
}
