/**
 * Returns a version 4 UUID that makes a retried create take effect once. It is not a secret:
 * Hermes has no `crypto`, so the digits come from `Math.random`.
 */
export function createClientId() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = Math.floor(Math.random() * 16);
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
