import { Readable, pipeline } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { html, redirect } from './loopback-internet.js';

const PAGE = { 'content-type': 'text/html' };
const GZIP = { ...PAGE, 'content-encoding': 'gzip' };

function* forever(chunk) {
  for (;;) yield chunk;
}

const endless = (headers, chunk) => (_request, response) => {
  pipeline(Readable.from(forever(chunk)), response.writeHead(200, headers), () => {});
};

const dripping = (start) => (request) => {
  request.socket.write(start);
  const timer = setInterval(() => request.socket.write('x'), 20);
  request.socket.on('close', () => clearInterval(timer));
};

/** Replies that only the time limit ends. */
export const SLOW_SITES = {
  stalls: () => {},
  'drips its headers': dripping('HTTP/1.1 200 OK\r\nx-drip: '),
  'drips its body': dripping('HTTP/1.1 200 OK\r\ncontent-type: text/html\r\n\r\n'),
  'sends a large page and never ends it': (_request, response) => {
    response.writeHead(200, PAGE).write('<input>'.repeat(280_000));
  },
  'switches protocol': (request) => {
    request.socket.write('HTTP/1.1 101 Switching\r\nconnection: upgrade\r\nupgrade: x\r\n\r\n');
  },
};

export const BROKEN_SITES = {
  'sends an endless page': endless(PAGE, '<div>'.repeat(10_000)),
  'sends an endless file': endless({ 'content-type': 'application/zip' }, Buffer.alloc(65_536)),
  'sends a compression bomb': endless(GZIP, gzipSync(Buffer.alloc(10_000_000))),
  'sends endless compressed nothing': endless(GZIP, Buffer.concat(Array(3000).fill(gzipSync('')))),
  'sends broken compression': { status: 200, headers: GZIP, body: 'not gzip' },
  'sends huge headers': { status: 200, headers: { 'x-padding': 'x'.repeat(100_000) } },
  'hangs up early': (request) => {
    request.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 999\r\n\r\nHello');
  },
  'does not speak HTTP': (request) => void request.socket.end('220 mail ready\r\n'),
  'shows an error page': html('Forbidden', 403),
  'redirects nowhere': { status: 302 },
};

// Tests allow 127.0.0.1 alone, so its neighbour stands for every refused address.
export const REFUSED_REDIRECTS = {
  'redirects to a refused address': redirect('http://127.0.0.2/'),
  'redirects to a refused port': redirect('http://127.0.0.1:22/'),
};
