import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { LIST_FILES } from '../../data-folder.js';
import { createRandom } from '../../random.js';

const SYLLABLES = 'ka ve ri ma lu no pa shi ta gu de mo'.split(' ');

/** A small data folder, removed after the test. `dev` gives the addresses of dev/ by kind. */
export function inventDataFolder(t, dev) {
  const folder = mkdtempSync(join(tmpdir(), 'model-data-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const write = (path, lines) => {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    const text = `${lines.join('\r\n')}\r\n`;
    writeFileSync(join(folder, path), path.endsWith('.gz') ? gzipSync(text) : text);
  };
  const random = createRandom(5);
  const word = () => Array.from({ length: 4 }, () => random.pick(SYLLABLES)).join('');
  const many = (make) => Array.from({ length: 400 }, make);
  const train = {
    benign: many(() => `https://${word()}.org/notes/${word()}`),
    phishing: many(() => `https://${word()}-zq${random.below(99)}.top/xj.php`),
  };
  for (const [part, urls] of Object.entries({ train, dev })) {
    for (const kind of ['benign', 'phishing', 'malware']) {
      const label = kind === 'benign' ? 0 : 1;
      const rows = (urls[kind] ?? []).map((url, at) => `${url}\t${label}\t${kind}-${at % 2}\t`);
      write(`${part}/${kind}.tsv.gz`, ['url\tlabel\tsource\tdate', ...rows]);
    }
  }
  for (const file of Object.values(LIST_FILES)) write(`lists/${file}`, [`${word()}.com`]);
  write('lists/rank-crux-top500k.tsv.gz', ['host\tbucket', 'www.top.org\t1000', 'end.org\t500000']);
  write('lists/rank-crux-dot-in.tsv', ['host\tbucket', 'news.samachar.in\t5000']);
  write('lists/legit-role-addresses.tsv', ['address\tlabel', 'office@kaverisilks.in\t0']);
  return folder;
}
