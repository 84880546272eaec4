import get from 'lodash/get';
import type { SchemaFieldDescription } from 'yup';

/** Returns the paths of a schema's fields that `value` lacks. Checks an array's first item. */
export function findMissingFields(
  description: SchemaFieldDescription,
  value: unknown,
  path = '',
): string[] {
  if (value === undefined) return [path];
  if ('innerType' in description) {
    return findMissingFields(
      description.innerType as SchemaFieldDescription,
      get(value, 0),
      `${path}[0]`,
    );
  }
  const fields = 'fields' in description ? Object.entries(description.fields) : [];
  return fields.flatMap(([name, field]) =>
    findMissingFields(field, get(value, name), `${path}.${name}`),
  );
}
