// Writes src/api/generated/ from server/openapi.json. With --check, it only reports stale files.
const fs = require('node:fs');
const path = require('node:path');

const { generateEndpoints } = require('@rtk-query/codegen-openapi');

const { listOperations, renderEndpoints, toCamelCase } = require('./renderEndpoints');

const SCHEMA_PATH = path.join(__dirname, '../server/openapi.json');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/api/generated');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

function renderReference(document) {
  return Object.entries(document['x-reference'])
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)};\n`)
    .join('\n');
}

/** Keeps the schema and response types of the RTK Query generator, which has no infinite queries. */
async function renderTypes() {
  const source = await generateEndpoints({ schemaFile: SCHEMA_PATH, apiFile: '../baseApi' });
  return source
    .split(/^(?=export )/m)
    .filter(statement => /^export type (?!\w+ApiArg\b)/.test(statement))
    .join('');
}

async function renderFiles() {
  const document = JSON.parse(fs.readFileSync(SCHEMA_PATH, 'utf8'));
  const operations = listOperations(document);
  const files = { 'reference.js': renderReference(document), 'types.d.ts': await renderTypes() };
  for (const tag of new Set(operations.map(operation => operation.tags[0]))) {
    const taggedOperations = operations.filter(operation => operation.tags[0] === tag);
    files[`${toCamelCase(tag)}.js`] = renderEndpoints(tag, taggedOperations);
  }
  return new Map(Object.entries(files).map(([name, source]) => [name, HEADER + source]));
}

function readFiles() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return new Map(
    fs
      .readdirSync(OUTPUT_DIRECTORY)
      .map(name => [name, fs.readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8')]),
  );
}

async function main() {
  const expectedFiles = await renderFiles();
  const actualFiles = readFiles();
  const staleNames = [...new Set([...expectedFiles.keys(), ...actualFiles.keys()])].filter(
    name => expectedFiles.get(name) !== actualFiles.get(name),
  );

  for (const name of staleNames) {
    const filePath = path.join(OUTPUT_DIRECTORY, name);
    if (process.argv.includes('--check')) {
      console.error(`src/api/generated/${name} is stale: run npm run generate:api`);
      process.exitCode = 1;
    } else if (expectedFiles.has(name)) {
      fs.writeFileSync(filePath, expectedFiles.get(name));
    } else {
      fs.rmSync(filePath);
    }
  }
}

main();
