import fc from 'fast-check';

export interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: Schema[];
  oneOf?: Schema[];
  properties?: Record<string, Schema>;
  required?: string[];
  items?: Schema;
  minItems?: number;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

/** Values that get past the schemas' first checks, by the name of their field. */
export type Known = (name: string) => string[] | undefined;

const awkwardText = fc.constantFrom(
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '%_\\',
  '"{(,',
  '__proto__',
  '=1+1',
  '🔑'.repeat(20),
  '9'.repeat(30),
  '1_1',
  'x'.repeat(5000),
);
const awkwardTimes = [
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+23:59',
  '1969-12-31T23:59:59.999999999Z',
  '9999-12-31T23:59:59-23:59',
];
const awkwardNumbers = [0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308];
const anything = fc.oneof(awkwardText, fc.constantFrom(null, true, [], {}, [[]], ...awkwardNumbers));
const nearTime = fc
  .date({ min: new Date('2027-02-01'), max: new Date('2027-04-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function mostly(usual: fc.Arbitrary<unknown>, unusual: fc.Arbitrary<unknown>, weight: number) {
  return fc.oneof({ arbitrary: usual, weight }, { arbitrary: unusual, weight: 1 });
}

function text(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const values = known(name) ?? known(schema.format ?? '');
  if (values) return fc.constantFrom(...values);
  if (schema.format === 'date-time') return mostly(nearTime, fc.constantFrom(...awkwardTimes), 2);
  if (schema.format === 'date') return fc.constantFrom('2027-03-02', '0000-01-01', '9999-12-31');
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  const { minLength, maxLength } = schema;
  return mostly(fc.string({ minLength, maxLength, unit: 'grapheme' }), awkwardText, 4);
}

function number({ type, minimum = -1e15, maximum = 1e15 }: Schema) {
  const small = fc.integer({ min: 0, max: 10 }).map((step) => Math.min(Math.max(minimum, 0) + step, maximum));
  const within = fc
    .double({ min: minimum, max: maximum, noNaN: true })
    .map((value) => (type === 'integer' ? Math.trunc(value) : value));
  return fc.oneof(small, within, fc.constantFrom(minimum, maximum));
}

function conforming(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  const choices =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) ? schema.type.map((type) => ({ ...schema, type })) : undefined);
  if (choices) return fc.oneof(...choices.map((choice) => conforming(choice, name, known)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        valueOf(field, key, known),
      ]);
      return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    }
    case 'array':
      return fc.array(valueOf(schema.items ?? {}, name, known), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 2,
      });
    case 'string':
      return text(schema, name, known);
    case 'integer':
    case 'number':
      return number(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return anything;
  }
}

/** Values that mostly fit a JSON Schema, at its edges too, with now and then a part that does not. */
export function valueOf(schema: Schema, name: string, known: Known): fc.Arbitrary<unknown> {
  return mostly(conforming(schema, name, known), anything, 30);
}
