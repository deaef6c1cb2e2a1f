import { z } from 'zod';

/** The stored members of a slice. An invalid member becomes undefined, which selects its default. */
export function filterMembers<Shape extends Record<string, z.ZodType>>(shape: Shape) {
  const members = Object.entries(shape).map(([key, schema]) => [key, schema.optional().catch(undefined)]);
  return z.object(Object.fromEntries(members) as { [Key in keyof Shape]: z.ZodOptional<Shape[Key]> });
}

/** An array without its invalid items. */
export function filterItems<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}

/** A record without its invalid entries. Rehydration adds the entries of the slice's default. */
export function filterEntries<Key extends string, Value>(
  keySchema: z.ZodType<Key>,
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<Key, Value>> {
  const entriesSchema = filterItems(z.tuple([keySchema, valueSchema]));
  return z
    .record(z.string(), z.unknown())
    .transform(
      (record) => Object.fromEntries(entriesSchema.parse(Object.entries(record))) as Record<Key, Value>,
    );
}

export function createKeySchema<Key extends string>(table: Record<Key, unknown>) {
  return z.enum(Object.keys(table) as Key[]);
}

/** Gives undefined for a missing or malformed `text`, which no stored schema accepts. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export const timeSchema = z.string().refine((text) => Number.isFinite(Date.parse(text)));
/** The range that `Date` can format. */
export const timeMsSchema = z.number().min(0).max(8.64e15);
export const positionShape = { lat: z.number().min(-90).max(90), lon: z.number() };
