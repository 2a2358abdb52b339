import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from "@reduxjs/toolkit";
import type { Services } from "@ringlet/platform/services";
import type { Database } from "./persistence/database";
import type { TransientState } from "./transientState";
import type { UserData } from "./userData";

export type RootState = TransientState & { data: UserData };

export type ThunkContext = Services & { database: Database };

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkContext>;
