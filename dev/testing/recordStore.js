import { getSchemaName, resolveSchema } from './openapi';
import { buildRecord } from './records';

const PAGE_SIZE = 20;

export class Refusal extends Error {
  constructor({ status, code, fields = {}, details = {} }) {
    super(`Refused with ${code}`);
    this.status = status;
    this.body = { code, message: this.message, fields, details };
  }
}

function pickProperties(schema, body = {}) {
  const { properties = {} } = resolveSchema(schema);
  return Object.fromEntries(Object.entries(body).filter(([name]) => name in properties));
}

/** Stores records by schema name, and answers an operation from the shape of its response alone. */
export function createRecordStore() {
  let entries = [];

  function list(schemaName) {
    return entries.filter(entry => entry.schemaName === schemaName).map(entry => entry.record);
  }

  function add(schemaName, overrides) {
    const record = buildRecord(schemaName, overrides);
    entries.push({ schemaName, record });
    return record;
  }

  function update(schemaName, id, changes) {
    const entry = entries.find(item => item.schemaName === schemaName && item.record.id === id);
    entry.record = buildRecord(schemaName, { ...entry.record, ...changes });
    return entry.record;
  }

  function remove(id) {
    entries = entries.filter(entry => entry.record.id !== id);
  }

  function readPage({ items, nextCursor }, { cursor, limit = PAGE_SIZE }) {
    const records = list(getSchemaName(items.items));
    if (!nextCursor) {
      return { items: records };
    }
    const start = Number(cursor ?? 0);
    const end = start + Number(limit);
    return { items: records.slice(start, end), nextCursor: end < records.length ? `${end}` : null };
  }

  function answer({ method, responseSchema }, { params, query, body }) {
    const pathId = Object.values(params).at(-1);
    if (method === 'delete') {
      remove(pathId);
    }
    const schemaName = responseSchema && getSchemaName(responseSchema);
    if (!schemaName || method === 'delete') {
      return undefined;
    }
    const { properties } = resolveSchema(responseSchema);
    const records = list(schemaName);
    // A path without an id, such as `/users/me`, stands for the first record.
    const record = pathId ? records.find(({ id }) => id === pathId) : records[0];
    if (method === 'get') {
      if (!record && properties.items?.items) {
        return readPage(properties, query);
      }
      if (!record && pathId) {
        throw new Refusal({ status: 404, code: 'not_found' });
      }
      return record;
    }
    const changes = pickProperties(responseSchema, body);
    const isCreation = !record || (method === 'post' && !pathId && 'id' in properties);
    return isCreation ? add(schemaName, changes) : update(schemaName, record.id, changes);
  }

  return { add, answer, list, remove, update };
}
