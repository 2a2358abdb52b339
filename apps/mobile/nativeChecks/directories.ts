import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../../..");
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const BUNDLE_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/native");
