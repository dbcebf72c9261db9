export const items = new Map();

export const createMMKV = () => ({
  contains: key => items.has(key),
  getString: key => items.get(key),
  remove: key => items.delete(key),
  set: (key, value) => void items.set(key, value),
});
