import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileKindOf, isPrivateAddress, parseAddress, verdictFor } from '../../index.js';
import { judgeLink } from '../../judge.js';

test('a device beside the phone is private however it is named, and never Safe', () => {
  const hosts = `router.home nas.lan wiki.corp printer.local router 192.168.1.1 0x7f.1 [::1]
    [::ffff:10.0.0.1] 100.64.0.1 224.0.0.1`;
  for (const host of hosts.split(/\s+/)) {
    assert.ok(isPrivateAddress(parseAddress(`http://${host}/`)), host);
    const { phishingScore, reasonKey } = judgeLink(`http://${host}/`);
    assert.deepEqual([verdictFor(phishingScore), reasonKey], ['unknown', 'private-address'], host);
  }
  for (const host of ['home.example.com', 'my.homes', 'local.in', '8.8.8.8', '[2606:4700::1]']) {
    assert.ok(!isPrivateAddress(parseAddress(`http://${host}/`)), host);
  }
});

test('an installer is known by its name or its media type', () => {
  const kinds = {
    app: ['/get/Bank.APK', 'game.ipa', '/vpn.mobileconfig', '/a%2Eapk'],
    program: ['/setup.exe', '/Player.dmg', 'tool.pkg'],
    null: ['/ticket.pdf', '/apk', '/.apk', '/notes.apk/read', '/recipa'],
  };
  for (const [kind, names] of Object.entries(kinds)) {
    for (const name of names) assert.equal(String(fileKindOf(name)), kind, name);
  }
  assert.equal(fileKindOf('/get', 'application/vnd.android.package-archive'), 'app');
  assert.equal(fileKindOf('/get', 'application/pdf'), null);
});

test('a link to any kind of installer on an unknown site is not Safe', () => {
  for (const file of ['game.ipa', 'vpn.mobileconfig', 'player.dmg']) {
    const { phishingScore, signals } = judgeLink(`https://www.gardenweekly.in/${file}`);
    assert.notEqual(verdictFor(phishingScore), 'safe', file);
    assert.match(signals.join(), /(?:app|program)-download/, file);
  }
});
