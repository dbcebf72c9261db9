import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import { listOperations, toCamelCase } from '../../scripts/renderEndpoints';
import document from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true, logger: false }));
ajv.addSchema({ components: document.components }, 'openapi');

const validators = new Map();

function getJsonSchema(message) {
  return message?.content?.['application/json']?.schema;
}

function describeOperation({ operationId, method, path, requestBody, responses }) {
  const status = Object.keys(responses).find(code => code.startsWith('2'));
  return {
    name: toCamelCase(operationId),
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    pathParameterCount: path.split('{').length - 1,
    status: Number(status),
    requestSchema: getJsonSchema(requestBody),
    responseSchema: getJsonSchema(responses[status]),
  };
}

// Sorted so that `/users/me` is tried before `/users/{userId}`.
export const OPERATIONS = listOperations(document)
  .map(describeOperation)
  .sort((first, second) => first.pathParameterCount - second.pathParameterCount);

export function createSchemaReference(schemaName) {
  return { $ref: `#/components/schemas/${schemaName}` };
}

function getVariants(schema) {
  return schema.anyOf ?? schema.oneOf ?? schema.allOf;
}

/** Returns the name of the component that `schema` refers to, if it refers to one. */
export function getSchemaName(schema) {
  return schema.$ref?.split('/').at(-1) ?? getVariants(schema)?.map(getSchemaName).find(Boolean);
}

/** Follows references, and picks the non-null variant of a nullable schema. */
export function resolveSchema(schema) {
  if (schema.$ref) {
    const component = document.components.schemas[getSchemaName(schema)];
    if (!component) {
      throw new Error(`server/openapi.json has no schema named ${getSchemaName(schema)}`);
    }
    return resolveSchema(component);
  }
  const variant = getVariants(schema)?.find(candidate => candidate.type !== 'null');
  return variant ? resolveSchema(variant) : schema;
}

export function isNullable(schema) {
  return [schema.type].flat().includes('null') || Boolean(getVariants(schema)?.some(isNullable));
}

/** Throws if `value` does not match `schema`. `subject` names the value in the message. */
export function assertMatchesSchema(schema, value, subject) {
  if (!validators.has(schema)) {
    const source = JSON.stringify(schema).replaceAll('"#/components', '"openapi#/components');
    validators.set(schema, ajv.compile(JSON.parse(source)));
  }
  const validate = validators.get(schema);
  if (!validate(value)) {
    const reasons = ajv.errorsText(validate.errors);
    throw new Error(`${subject} breaks server/openapi.json: ${reasons}\n${JSON.stringify(value)}`);
  }
}
