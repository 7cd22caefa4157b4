import { popularityOf } from '../model/model.js';

/** Whether this very host is among the `limit` most popular. */
export function ranksWithin(host, limit) {
  const rank = popularityOf(host);
  return rank !== 0 && rank <= limit;
}
