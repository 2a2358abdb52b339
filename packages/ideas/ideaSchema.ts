import { hueSchema, iconNameSchema } from "@ringlet/domain/appearance/appearanceSchema";
import { habitScheduleSchema } from "@ringlet/domain/habits/habitSchema";
import { idSchema } from "@ringlet/domain/records/fieldSchemas";
import { z } from "zod";

const textSchema = z.string().min(1);
const nameSchema = textSchema.max(44);
const sentenceSchema = textSchema.max(110);

const baseIdeaSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  icon: iconNameSchema,
  keywords: z.array(textSchema).min(1),
});

/** `minutes` is the time that one count takes. */
const habitLevelSchema = habitScheduleSchema.extend({ name: nameSchema, minutes: z.int().min(1) });
export type HabitLevel = z.infer<typeof habitLevelSchema>;

/** The top-level name, schedule and minutes are the Regular level. `title` fits all three levels. */
const habitIdeaSchema = baseIdeaSchema.extend({
  ...habitLevelSchema.shape,
  kind: z.literal("habit"),
  category: idSchema,
  title: textSchema.max(32),
  why: sentenceSchema,
  easy: habitLevelSchema,
  stretch: habitLevelSchema,
  cues: z.array(textSchema.max(26)).min(2).max(4),
  firstStep: sentenceSchema,
});
export type HabitIdea = z.infer<typeof habitIdeaSchema>;

const goalIdeaSchema = baseIdeaSchema.extend({
  kind: z.literal("goal"),
  category: idSchema,
  why: sentenceSchema,
  weeks: z.int().min(1),
  milestones: z.array(textSchema.max(60)).min(4).max(7),
  habitIds: z.array(idSchema).min(1).max(3),
});
export type GoalIdea = z.infer<typeof goalIdeaSchema>;

export type Idea = HabitIdea | GoalIdea;

export const categorySchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  icon: iconNameSchema,
  hue: hueSchema,
  habits: z.array(habitIdeaSchema),
  goals: z.array(goalIdeaSchema),
});
export type Category = z.infer<typeof categorySchema>;

export const collectionSchema = baseIdeaSchema.extend({
  kind: z.literal("collection"),
  hue: hueSchema,
  description: sentenceSchema,
  ideaIds: z.array(idSchema).min(5).max(8),
});
export type Collection = z.infer<typeof collectionSchema>;

export type CatalogEntry = Idea | Collection;

export const winPromptSchema = z.strictObject({
  id: idSchema,
  kind: z.literal("win"),
  name: textSchema.max(28),
});
export type WinPrompt = z.infer<typeof winPromptSchema>;
