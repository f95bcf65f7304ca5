import { customType } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';

/** JSON text that is read through its schema, so that a field added since it was stored reads as its default. */
export const jsonColumn = <Data>(schema: z.ZodType<Data>) =>
  customType<{ data: Data; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (text) => schema.parse(JSON.parse(text)),
  })().notNull();
