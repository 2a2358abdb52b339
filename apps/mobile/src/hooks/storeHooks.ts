import type { AppStore } from "@ringlet/store/openStore";
import type { AppDispatch, RootState } from "@ringlet/store/storeTypes";
import { selectToday } from "@ringlet/store/today/todaySlice";
import { type EqualityFn, useDispatch, useSelector, useStore } from "react-redux";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();

export function useAppSelector<Selected>(
  selector: (state: RootState) => Selected,
  isEqual?: EqualityFn<Selected>,
): Selected {
  // With a stable selector, React 19.2 misses the changes made while an `Activity` was hidden:
  // https://github.com/react/react/issues/27670
  return useSelector((state: RootState) => selector(state), isEqual);
}

export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the local date, and re-renders when it changes. */
export function useToday() {
  return useAppSelector(selectToday);
}
