import { readInput } from '../../engine/index.js';
import { publishAnnouncement } from '../announcements/announcements.js';
import { UsageError } from './exit-codes.js';
import { withServersDatabase } from './with-database.js';

function readText(option, text, longest) {
  const trimmed = text.trim();
  if (trimmed && trimmed.length <= longest) return trimmed;
  throw new UsageError(`${option} must have from 1 to ${longest} characters.`);
}

function readArticleUrl(text) {
  const { type, opens } = readInput(text, 'link');
  if (type !== 'url') throw new UsageError('--url must be a web link.');
  return opens;
}

export default async function announce({ options, settings }) {
  const announcement = {
    title: readText('--title', options.title, 120),
    body: readText('--body', options.body, 2000),
    articleUrl: options.url === undefined ? null : readArticleUrl(options.url),
    language: options.language,
  };
  await withServersDatabase(settings, (db) => publishAnnouncement(db, announcement));
  console.log('Published. Each app shows it when it is next open.');
}
