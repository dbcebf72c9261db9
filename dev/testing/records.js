import { createSchemaReference, isNullable, resolveSchema } from './openapi';

const STRINGS_BY_FORMAT = {
  date: '2030-03-10',
  'date-time': '2027-01-08T10:12:00Z',
  decimal: '1',
  email: 'member@example.com',
  uri: 'https://media.example.com/file.jpg',
  url: 'https://media.example.com/file.jpg',
};

let idCount = 0;

function buildString(schema, propertyName) {
  if (schema.format === 'uuid') {
    return crypto.randomUUID();
  }
  if (/^id$|Ids?$/.test(propertyName)) {
    idCount += 1;
    // Record ids are decimal numbers; the others, such as media ids, are 32 hexadecimal digits.
    const id = String(9000 + idCount);
    return schema.pattern && new RegExp(schema.pattern).test(id) ? id : id.padStart(32, 'a');
  }
  return STRINGS_BY_FORMAT[schema.format] ?? `Sample ${propertyName}`;
}

function buildObject({ properties }, overrides = {}) {
  if (!properties) {
    return overrides;
  }
  const unknownNames = Object.keys(overrides).filter(name => !(name in properties));
  if (unknownNames.length > 0) {
    throw new Error(`${unknownNames} is not among the properties ${Object.keys(properties)}`);
  }
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      buildValue(schema, overrides[name], name),
    ]),
  );
}

/** Returns a value of `declaredSchema`: `override`, completed at every depth with defaults. */
export function buildValue(declaredSchema, override, propertyName = 'value') {
  if (override === null || (override === undefined && isNullable(declaredSchema))) {
    return null;
  }
  const schema = resolveSchema(declaredSchema);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return buildObject(schema, override);
    case 'array':
      return (override ?? Array.from({ length: schema.minItems ?? 0 })).map(item =>
        buildValue(schema.items, item, propertyName),
      );
    case 'boolean':
      return override ?? false;
    case 'integer':
    case 'number':
      return override ?? schema.minimum ?? 0;
    default:
      return override ?? schema.enum?.[0] ?? buildString(schema, propertyName);
  }
}

/**
 * Builds a record of a schema in server/openapi.json. What `overrides` leaves out is null where it
 * may be, and otherwise empty, false, zero, the first choice, a new id or a sample text.
 */
export function buildRecord(schemaName, overrides) {
  return buildValue(createSchemaReference(schemaName), overrides);
}
