import { ArraySchema, ObjectSchema, type Schema } from 'yup';

import { isObject } from '@/lib/storage/storedValue';

type Validator<Value> = (input: unknown) => Value;

/** Runs a container's own tests, such as `required` and `min`, after its members are validated. */
const SHALLOW_OPTIONS = { strict: true, recursive: false };

function createObjectValidator(schema: Schema, fields: Record<string, Schema>): Validator<unknown> {
  const validators = Object.entries(fields).map(([name, field]) => ({
    name,
    validateField: createValidator(field),
  }));
  return (input) => {
    if (!isObject(input)) return schema.validateSync(input, SHALLOW_OPTIONS);
    const record: Record<string, unknown> = {};
    for (const { name, validateField } of validators) {
      const value = validateField(input[name] ?? undefined);
      if (value !== undefined) record[name] = value;
    }
    return schema.tests.length > 0 ? schema.validateSync(record, SHALLOW_OPTIONS) : record;
  };
}

function createArrayValidator(schema: Schema, itemSchema: Schema): Validator<unknown> {
  const validateItem = createValidator(itemSchema);
  return (input = schema.getDefault()) =>
    schema.validateSync(Array.isArray(input) ? input.map(validateItem) : input, SHALLOW_OPTIONS);
}

/** Uses a plain Map, because lodash's `memoize` costs several calls per lookup without a JIT. */
function createScalarValidator<Value>(schema: Schema<Value>): Validator<Value> {
  const valuesByInput = new Map<unknown, unknown>();
  return (input) => {
    if (!valuesByInput.has(input)) valuesByInput.set(input, schema.validateSync(input));
    return valuesByInput.get(input) as Value;
  };
}

/**
 * Returns a function that casts and validates like `schema.validateSync`, drops unknown fields and
 * reads a null field as absent. It runs yup once per distinct value of a field, because yup is slow
 * and attempts repeat most of their values. `schema` must not refer from one field to another.
 */
export function createValidator<Value>(schema: Schema<Value>): Validator<Value> {
  if (schema instanceof ObjectSchema) {
    return createObjectValidator(
      schema,
      schema.fields as Record<string, Schema>,
    ) as Validator<Value>;
  }
  if (schema instanceof ArraySchema) {
    return createArrayValidator(schema, schema.innerType as Schema) as Validator<Value>;
  }
  return createScalarValidator(schema);
}
