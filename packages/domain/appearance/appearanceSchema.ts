import { z } from "zod";
import { ICON_NAMES } from "./iconNames";

export const iconNameSchema = z.enum(ICON_NAMES);
export type IconName = z.infer<typeof iconNameSchema>;

export const hueSchema = z.enum(["amber", "rose", "violet", "blue", "teal", "green"]);
export type Hue = z.infer<typeof hueSchema>;

export const lookSchema = z.enum(["playful", "calm"]);
export type Look = z.infer<typeof lookSchema>;
