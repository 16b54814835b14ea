import * as z from 'zod';
import type {ProblemCode} from '../errors/problems';
import {limits} from '../limits';

export const idSchema = z.guid().toLowerCase();

export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(text => text >= '1970' && text < '3000', 'range_invalid');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const countSchema = z.int().min(0);

export function wholeNumber(
  {min, max}: {min: number; max: number},
  problem: ProblemCode,
): z.ZodInt {
  return z.int(problem).min(min, problem).max(max, problem);
}

/** A number that arrives as text, in a path or a query string. */
export function fromText(
  schema: z.ZodNumber,
): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(schema);
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: fromText(z.int().min(1).max(limits.pageSize.max)).default(
    limits.pageSize.default,
  ),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

/** A list short enough to need no second page. */
export function wholeList<Item>(items: Item[]): List<Item> {
  return {items, nextCursor: null};
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .refine(isTimeZone, 'time_zone_unknown');
