import isEqual from 'fast-deep-equal';
import { z } from 'zod';

// What the rest of the code reads from a record's schema, so that a field is described in one place.

type Values = Record<string, unknown>;

export interface FieldLabel {
  label: string;
  /** The value as a screen words it. */
  format(value: unknown, record: Values): string;
}

const labels = z.registry<FieldLabel>();

/** Gives a field the name that it has in forms and in Other versions. */
export function labelled<Field extends z.ZodType>(
  label: string,
  field: Field,
  format: (value: z.output<Field>, record: Values) => string = (value) => String(value ?? ''),
): Field {
  labels.add(field, { label, format } as FieldLabel);
  return field;
}

export const textField = (label: string, limit: number): z.ZodString =>
  labelled(label, z.string().max(limit));

const withoutDefault = (field: z.core.$ZodType) => (field instanceof z.ZodDefault ? field.unwrap() : field);

export const labelOf = (field: z.core.$ZodType): FieldLabel | undefined => labels.get(withoutDefault(field));

export type TextFieldName<Schema extends z.ZodObject> = {
  [Name in keyof Schema['shape']]: Schema['shape'][Name] extends z.ZodString | z.ZodDefault<z.ZodString>
    ? Name
    : never;
}[keyof Schema['shape']] &
  string;

/** The label and the limit of a `textField`. */
export function describeText<Schema extends z.ZodObject>({ shape }: Schema, name: TextFieldName<Schema>) {
  const field = withoutDefault(shape[name]) as z.ZodString;
  return { label: labelOf(field)?.label ?? name, limit: field.maxLength ?? undefined };
}

/** Only a field that was added after the first release has a default. */
export function defaultsOf({ shape }: z.ZodObject): Values {
  return Object.fromEntries(
    Object.entries(shape).flatMap(([name, field]) =>
      field instanceof z.ZodDefault ? [[name, field.parse(undefined)]] : [],
    ),
  );
}

/** The fields that have a default, at any depth, as paths such as `snapshot.job.reference`. */
export function addedFields(schema: z.core.$ZodType, path: string): string[] {
  if (schema instanceof z.ZodDefault) return [path, ...addedFields(schema.unwrap(), path)];
  if (schema instanceof z.ZodArray || schema instanceof z.ZodNullable)
    return addedFields(schema.unwrap(), path);
  if (!(schema instanceof z.ZodObject)) return [];
  return Object.entries(schema.shape).flatMap(([name, field]) => addedFields(field, `${path}.${name}`));
}

/** A record that may lack added fields, since its sender may not know them. */
export type Sent<Schema extends z.ZodObject> = {
  [Name in keyof z.input<Schema>]: z.output<Schema>[Name & keyof z.output<Schema>];
};

/** The same checks, but a missing field stays missing, so that the receiver can keep its own value. */
export function asSent<Schema extends z.ZodObject>({ shape }: Schema): z.ZodType<Sent<Schema>> {
  const fields = Object.entries(shape).map(([name, field]) => [
    name,
    field instanceof z.ZodDefault ? z.optional(field.unwrap()) : field,
  ]);
  return z.object(Object.fromEntries(fields)) as z.ZodType as z.ZodType<Sent<Schema>>;
}

/** Those of the schema's fields that `record` has. Their values are not checked. */
export function pickFields({ shape }: z.ZodObject, record: Values): Values {
  return Object.fromEntries(
    Object.keys(shape).flatMap((name) => (name in record ? [[name, record[name]]] : [])),
  );
}

/** Whether every field of the schema is missing, null, white space or its default. */
export function isBlank(schema: z.ZodObject, record: Values): boolean {
  const defaults = defaultsOf(schema);
  return Object.entries(pickFields(schema, record)).every(
    ([name, value]) =>
      value === null || (typeof value === 'string' && value.trim() === '') || isEqual(value, defaults[name]),
  );
}
