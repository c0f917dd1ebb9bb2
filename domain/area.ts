import { z } from "zod";

export const LIFE_AREAS = ["school", "home", "family", "health", "work", "money", "ideas"] as const;

export const areaSchema = z.enum([...LIFE_AREAS, "none"]);

export type LifeArea = (typeof LIFE_AREAS)[number];
export type Area = z.infer<typeof areaSchema>;
