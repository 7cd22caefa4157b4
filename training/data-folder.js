import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

export const LIST_FILES = {
  shortener: 'shorteners.txt',
  'free-mail': 'free-mail.txt',
  'disposable-mail': 'disposable-mail.txt',
  'subdomain-host': 'free-subdomain-hosts.txt',
  'dynamic-dns': 'dynamic-dns.txt',
  'file-host': 'free-file-hosts.txt',
  platform: 'self-service-creation-platform-domains.txt',
  'landing-host': 'social-landing-hosts.txt',
  bank: 'bank-domains-world.txt',
  'trusted-sender': 'high-trust-sender-root-domains.txt',
};

/** The lines of a file that is stored either plain or with `.gz` added. */
export function readLines(path) {
  const stored = [path, `${path}.gz`].find((candidate) => existsSync(candidate));
  if (!stored) throw new Error(`The data folder has no ${path} or ${path}.gz`);
  const bytes = readFileSync(stored);
  const text = (stored === path ? bytes : gunzipSync(bytes)).toString();
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

const readTable = (path) =>
  readLines(path)
    .slice(1)
    .map((line) => line.split('\t'));

/** The labelled rows of `train` or `dev`. A row's kind is benign, phishing or malware. */
export function readRows(folder, part) {
  return ['benign', 'phishing', 'malware'].flatMap((kind) =>
    readTable(join(folder, part, `${kind}.tsv`)).map(([url, , source]) => ({ url, kind, source })),
  );
}

export function readPopularHosts(folder) {
  return ['rank-crux-top500k.tsv', 'rank-crux-dot-in.tsv']
    .flatMap((file) => readTable(join(folder, 'lists', file)))
    .map(([host, rank]) => ({ host, rank: Number(rank) }));
}

export const readList = (folder, kind) => readLines(join(folder, 'lists', LIST_FILES[kind]));

export const readRoleAddresses = (folder) =>
  readTable(join(folder, 'lists', 'legit-role-addresses.tsv')).map(([address]) => address);
