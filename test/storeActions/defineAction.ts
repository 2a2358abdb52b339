import type { UnknownAction } from "@reduxjs/toolkit";
import type { AppThunk } from "@ringlet/store/storeTypes";
import type { UserData } from "@ringlet/store/userData";
import fc from "fast-check";

/** `name` and `parameters` make a counterexample readable. */
export type StoreAction = { name: string; parameters: unknown[]; thunk: AppThunk };

type Dispatchable = AppThunk<unknown> | UnknownAction;
type Arbitraries = fc.Arbitrary<unknown>[];
type Values<List extends Arbitraries> = {
  [Index in keyof List]: List[Index] extends fc.Arbitrary<infer Value> ? Value : never;
};

/** Generates calls of `createAction`, with one parameter from each of `arbitraries`. */
export function defineAction<List extends Arbitraries>(
  name: string,
  arbitraries: [...List],
  createAction: (...parameters: Values<List>) => Dispatchable,
): fc.Arbitrary<StoreAction> {
  return fc.tuple(...arbitraries).map((parameters) => ({
    name,
    parameters,
    thunk: (dispatch) => void dispatch(createAction(...(parameters as Values<List>))),
  }));
}

/** Like `defineAction`, with an existing record as the first parameter. With none, it does nothing. */
export function defineRecordAction<T, List extends Arbitraries>(
  name: string,
  listRecords: (data: UserData) => T[],
  arbitraries: [...List],
  createAction: (record: T, ...parameters: Values<List>) => Dispatchable,
): fc.Arbitrary<StoreAction> {
  return fc.tuple(fc.nat(99), fc.tuple(...arbitraries)).map(([recordIndex, parameters]) => ({
    name,
    parameters: [recordIndex, ...parameters],
    thunk(dispatch, getState) {
      const records = listRecords(getState().data);
      const record = records[recordIndex % records.length];
      if (record) dispatch(createAction(record, ...(parameters as Values<List>)));
    },
  }));
}
