import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createUnzip } from 'node:zlib';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
// Brotli is not offered: its decoder may take 16 MB for each reply before any cap can act.
const DECODERS = new Map([
  ['identity', () => new PassThrough()],
  ['gzip', createUnzip],
  ['x-gzip', createUnzip],
  ['deflate', createUnzip],
]);

/**
 * Reads a reply up to the cap, which holds both as sent and as decompressed. What did arrive is
 * returned even with a `failure`, since the start of a page is still evidence.
 */
export async function readBody(response) {
  const encoding = response.headers['content-encoding']?.trim().toLowerCase() || 'identity';
  const createDecoder = DECODERS.get(encoding);
  if (!createDecoder) return { body: Buffer.alloc(0), failure: 'unreachable' };

  // One growing buffer, because a list of chunks costs far more than its bytes when each is tiny.
  let buffer = Buffer.alloc(16 * 1024);
  let length = 0;
  let failure;

  async function* capped(source) {
    let bytes = 0;
    for await (const chunk of source) {
      bytes += chunk.length;
      if (bytes > MAX_BODY_BYTES) {
        failure = 'too-large';
        throw new RangeError('The reply is too large');
      }
      yield chunk;
    }
  }

  async function collect(source) {
    for await (const chunk of source) {
      const needed = length + chunk.length;
      if (needed > buffer.length) {
        buffer = Buffer.concat([buffer], Math.min(2 * needed, MAX_BODY_BYTES));
      }
      length += chunk.copy(buffer, length);
    }
  }

  try {
    await pipeline(response, capped, createDecoder(), capped, collect);
  } catch {
    failure ??= 'unreachable';
  }
  return { body: buffer.subarray(0, length), failure };
}
