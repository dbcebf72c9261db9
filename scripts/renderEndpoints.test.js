const { listOperations, renderEndpoints } = require('./renderEndpoints');

function renderOperation(path, method, operation) {
  const document = { paths: { [path]: { [method]: { tags: ['products'], ...operation } } } };
  return renderEndpoints('products', listOperations(document));
}

test('a GET with a cursor parameter becomes an infinite query', () => {
  const source = renderOperation('/products', 'get', {
    operationId: 'list_products',
    parameters: ['q', 'cursor'].map(name => ({ name, in: 'query' })),
  });

  expect(source).toContain('listProducts: build.infiniteQuery(');
  expect(source).toContain('params: { q },');
  expect(source).toContain('useListProductsInfiniteQuery,');
});

test('a write becomes a mutation that takes its path parameters and a body', () => {
  const source = renderOperation('/products/{product_id}', 'patch', {
    operationId: 'updateProduct',
    parameters: [{ name: 'product_id', in: 'path' }],
    requestBody: {},
  });

  expect(source).toContain('({ productId, body } = {})');
  expect(source).toContain('url: `/products/${encodeURIComponent(productId)}`');
  expect(source).toContain('useUpdateProductMutation,');
});

test('an operation without an operationId is refused by name', () => {
  expect(() => renderOperation('/products', 'get', {})).toThrow('GET /products needs');
});
