import { randomUUID } from 'node:crypto';

import { createUniqueName } from './members';

/** Publishes a post in the author's sectors. `values` overrides fields of the request. */
export function createPost(author, values) {
  return author.api.post('/posts', {
    clientId: randomUUID(),
    text: createUniqueName('The spring collection is ready'),
    sectors: author.sectors,
    ...values,
  });
}
