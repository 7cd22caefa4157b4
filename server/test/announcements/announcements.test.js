import assert from 'node:assert/strict';
import { it } from 'node:test';
import { publishAnnouncement } from '../../announcements/announcements.js';
import { runCommand } from '../support/command.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';

async function read(phone, after = '') {
  const { body } = await phone.call('GET', `/announcements?after=${after}`);
  return { ...body, titles: body.announcements.map(({ title }) => title) };
}

describeOnBothDatabases('announcements', (newLocation) => {
  it('delivers what the command publishes, once', async (t) => {
    const location = await newLocation();
    const asha = await (await startServer(t, { location })).signIn();
    const options = ['--title', 'Fake bills', '--body', 'Do not pay.', '--url', 'example.org/a#b'];
    assert.equal((await runCommand(['announce', ...options], { location })).exitCode, 0);

    const { announcements, nextCursor } = await read(asha);
    const [{ id, publishedAt, ...content }] = announcements;
    const articleUrl = 'https://example.org/a#b';
    assert.deepEqual(content, { title: 'Fake bills', body: 'Do not pay.', articleUrl });
    assert.ok(id && publishedAt >= asha.user.createdAt);
    assert.deepEqual((await read(asha, nextCursor)).titles, []);
  });

  it('leaves out what is older than the account or in another language', async (t) => {
    const { db, signIn } = await startServer(t, { location: await newLocation() });
    await publishAnnouncement(db, { title: 'Old', body: '.' });
    await db.updateTable('announcements').set({ publishedAt: 1 }).execute();
    const asha = await signIn();
    await asha.call('PUT', '/me', { language: 'te' });
    for (const language of ['en', 'te', undefined]) {
      await publishAnnouncement(db, { title: language ?? 'All', body: '.', language });
    }
    assert.deepEqual((await read(asha)).titles, ['te', 'All']);
  });

  it('loses none that are published at once, and pages through them', async (t) => {
    const { db, signIn } = await startServer(t, { location: await newLocation() });
    const asha = await signIn();
    const publish = (title) => publishAnnouncement(db, { title, body: '.' });
    for (let round = 0; round < 35; round += 1) {
      await Promise.all(['a', 'b', 'c'].map((letter) => publish(letter + round)));
    }
    const first = await read(asha);
    const second = await read(asha, first.nextCursor);
    assert.deepEqual([first.titles.length, second.titles.length], [100, 5]);
    assert.equal(new Set([...first.titles, ...second.titles]).size, 105);
  });
});
