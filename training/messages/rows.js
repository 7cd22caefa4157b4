import { join } from 'node:path';
import { readLines } from '../data-folder.js';

/** The rows of `messages` or `from-lines` in `train` or `dev`. */
export const readMessageRows = (folder, part, name) =>
  readLines(join(folder, 'messages', part, `${name}.jsonl`)).map((line) => JSON.parse(line));

/** Chat is easy to pass, so false alarms are counted on what firms send. */
export const isIndianBusiness = ({ label, india, kind }) => label === 0 && india && kind !== 'chat';
