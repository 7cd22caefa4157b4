import { createHash, randomFillSync } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const getRandomValues = (array) => randomFillSync(array);

export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);
