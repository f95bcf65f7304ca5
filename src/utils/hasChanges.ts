/** Whether writing `changes` would alter `row`. */
export function hasChanges<Row extends object>(row: Row, changes: Partial<Row>): boolean {
  return (Object.keys(changes) as (keyof Row)[]).some((key) => changes[key] !== row[key]);
}
