const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const ENDPOINT_KINDS = {
  query: { hookSuffix: 'Query', renderDefinition: query => `{\n      query: ${query},\n    }` },
  mutation: {
    hookSuffix: 'Mutation',
    renderDefinition: query => `{\n      query: ${query},\n    }`,
  },
  infiniteQuery: {
    hookSuffix: 'InfiniteQuery',
    renderDefinition: query => `\n      definePagedQuery(${query}),\n    `,
  },
};

/** Returns every operation of an OpenAPI `document`, with its `path`, `method` and `parameters`. */
function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, pathItem]) =>
    HTTP_METHODS.filter(method => method in pathItem).map(method => {
      const operation = pathItem[method];
      if (!operation.operationId || !operation.tags?.length) {
        throw new Error(`${method.toUpperCase()} ${path} needs an operationId and a tag`);
      }
      const parameters = [...(pathItem.parameters ?? []), ...(operation.parameters ?? [])];
      return { ...operation, path, method, parameters };
    }),
  );
}

function toCamelCase(name) {
  return name.replace(/[-_](\w)/g, (_separator, letter) => letter.toUpperCase());
}

function getParameterNames(operation, location) {
  return operation.parameters
    .filter(parameter => parameter.in === location)
    .map(parameter => parameter.name);
}

function getEndpointKind(operation) {
  if (operation.method !== 'get') {
    return 'mutation';
  }
  return getParameterNames(operation, 'query').includes('cursor') ? 'infiniteQuery' : 'query';
}

function renderQueryFunction(operation) {
  const pathNames = getParameterNames(operation, 'path').map(toCamelCase);
  const queryNames = getParameterNames(operation, 'query').filter(name => name !== 'cursor');
  const bodyNames = operation.requestBody ? ['body'] : [];
  const argumentNames = [...pathNames, ...queryNames, ...bodyNames];
  const url = operation.path.replace(
    /\{(\w+)\}/g,
    (_placeholder, name) => `\${encodeURIComponent(${toCamelCase(name)})}`,
  );
  const properties = [
    `method: '${operation.method.toUpperCase()}'`,
    `url: \`${url}\``,
    queryNames.length > 0 && `params: { ${queryNames.join(', ')} }`,
    operation.requestBody && 'data: body',
  ].filter(Boolean);
  const signature = argumentNames.length > 0 ? `{ ${argumentNames.join(', ')} } = {}` : '';
  return `(${signature}) => ({\n${properties.map(line => `        ${line},\n`).join('')}      })`;
}

function renderEndpoint(operation) {
  const kind = getEndpointKind(operation);
  const definition = ENDPOINT_KINDS[kind].renderDefinition(renderQueryFunction(operation));
  return `    ${toCamelCase(operation.operationId)}: build.${kind}(${definition}),`;
}

function getHookName(operation) {
  const { hookSuffix } = ENDPOINT_KINDS[getEndpointKind(operation)];
  return toCamelCase(`use_${operation.operationId}${hookSuffix}`);
}

/** Returns the source of the RTK Query module for the `operations` of one OpenAPI `tag`. */
function renderEndpoints(tag, operations) {
  const apiName = `${toCamelCase(tag)}Api`;
  const hasPagedQuery = operations.map(getEndpointKind).includes('infiniteQuery');
  return [
    "import { api } from '../baseApi';",
    ...(hasPagedQuery ? ["import { definePagedQuery } from '../paging';"] : []),
    '',
    `export const ${apiName} = api.injectEndpoints({`,
    '  endpoints: build => ({',
    ...operations.map(renderEndpoint),
    '  }),',
    '});',
    '',
    'export const {',
    ...operations.map(operation => `  ${getHookName(operation)},`),
    `} = ${apiName};`,
    '',
  ].join('\n');
}

module.exports = { listOperations, renderEndpoints, toCamelCase };
