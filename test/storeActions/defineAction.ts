import type { UnknownAction } from "@reduxjs/toolkit";
import type { AppThunk } from "@ringlet/store/storeTypes";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";

/** `name` and `parameters` make a counterexample readable. */
export type StoreAction = { name: string; parameters: unknown[]; thunk: AppThunk };

type Dispatchable = AppThunk<unknown> | UnknownAction;
type Arbitraries<Values extends unknown[]> = {
  [Index in keyof Values]: fc.Arbitrary<Values[Index]>;
};

/** Generates calls of `createAction`, with one parameter from each of `arbitraries`. */
export function defineAction<Values extends unknown[]>(
  name: string,
  arbitraries: [...Arbitraries<Values>],
  createAction: (...parameters: NoInfer<Values>) => Dispatchable,
): fc.Arbitrary<StoreAction> {
  return fc.tuple<Values>(...arbitraries).map((parameters) => ({
    name,
    parameters,
    thunk: (dispatch) => void dispatch(createAction(...parameters)),
  }));
}

/** Like `defineAction`, with an existing record as the first parameter. With none, it does nothing. */
export function defineRecordAction<T, Values extends unknown[]>(
  name: string,
  listRecords: (data: UserData) => T[],
  arbitraries: [...Arbitraries<Values>],
  createAction: (record: T, ...parameters: NoInfer<Values>) => Dispatchable,
): fc.Arbitrary<StoreAction> {
  return fc
    .tuple(fc.nat(99), fc.tuple<Values>(...arbitraries))
    .map(([recordIndex, parameters]) => ({
      name,
      parameters: [recordIndex, ...parameters],
      thunk(dispatch, getState) {
        const records = listRecords(getState().data);
        const record = records[recordIndex % records.length];
        if (record) dispatch(createAction(record, ...parameters));
      },
    }));
}
