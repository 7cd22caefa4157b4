// What the page script tells the app. kit-tricks.test.js shows what the app then does.
import { secretKindOf } from '@engine';
import * as fc from 'fast-check';

import { LONGEST_MESSAGE } from '@/features/browser/page-script/limits';

import { withScriptedPage } from './support/scripted-page.js';

const tab = withScriptedPage();
const { show, sent, until, untilSummary, untilSecret, kindsSent } = tab;

const run = (code) => tab.page.evaluate(code);
const kindsIn = ({ fields }) => fields.map(secretKindOf).filter(Boolean);
const untilAskedFor = (...kinds) =>
  until('page', ({ page }) => expect(kindsIn(page)).toEqual(kinds));
const STOP_TIMERS = 'for (let id = setTimeout(() => {}); id > 0; id--) clearInterval(id);';
const PASSWORD = '<input id="secret" type="password">';
const keypad = (key) => [...'1234567890'].map(key).join('');

describe('the summary', () => {
  test('holds what the page shows, and not what it hides', async () => {
    await show(`<title>Seeds</title><meta property="og:site_name" content="Garden">
      <img src="/a/banner.png?v=2" alt="Spring" width="9" height="9">
      <img src="/a/okra.png" width="9" height="9"><img src="/a/our-logo.svg" width="9" height="9">
      <div class="Logo" style="height: 9px; background: url(/a/crest.png)"></div>
      <h1>Okra</h1><h2 hidden>Gone</h2><a href="//recipes.example/x">Cook</a> <a href="#">Top</a>
      <form action="/in"><label for="a">Email</label> <input id="a" name="user" placeholder="you">
      <input type="password" hidden><button>Send</button></form><p>Text and © 2026 Garden</p>`);
    expect(await untilSummary()).toMatchObject({
      title: 'Seeds',
      siteName: 'Garden',
      headings: ['Okra'],
      logos: ['Spring | banner.png', 'our-logo.svg', 'crest.png'],
      copyright: 'Text and © 2026 Garden',
      text: 'Okra Cook Top Email Send Text and © 2026 Garden',
      buttons: ['Send'],
      links: ['recipes.example', ''],
      fields: [{ name: 'user | a', label: 'Email | you', action: 'https://garden.example/in' }],
      behaviours: [],
    });
  });

  test.each([
    ['an open shadow root', `<div><template shadowrootmode="open">${PASSWORD}</template></div>`],
    [
      'a closed shadow root',
      `<p></p><script>document.querySelector('p').attachShadow({ mode: 'closed' }).innerHTML = '${PASSWORD}'</script>`,
    ],
    ['a frame of its own', `<iframe srcdoc='${PASSWORD}'></iframe>`],
    ['a crowd of other fields', `${'<p>Name <input></p>'.repeat(70)}${PASSWORD}`],
    ['a mask of CSS', '<input style="-webkit-text-security: disc">'],
    ['a label drawn by CSS', '<style>b::after { content: "Password" }</style><b></b><input>'],
    ['an editable element', '<style>p::before { content: "Password" }</style><p contenteditable>'],
    ['a keypad', `<p>Enter PIN</p><div>${keypad((digit) => `<b>${digit}</b>`)}</div>`],
  ])('finds a password behind %s', async (_, html) => {
    await show(html);
    await untilAskedFor('password');
  });

  test.each([
    ['six narrow boxes', `<div>${'<p><b><input size="1"></b></p>'.repeat(6)}</div>`, 6],
    ['twelve bare boxes', `<ol>${'<li><input></li>'.repeat(12)}</ol>`, 12],
    ['sizes to order', `<div>${'XL <input size="1">'.repeat(4)}</div>`, 1],
    ['a headed table', `<table><th>XL<tr>${'<td><input size="1">'.repeat(4)}</table>`, 1],
    ['a team sheet', `<ol>${'<li><input placeholder="Player"></li>'.repeat(12)}</ol>`, 1],
  ])('counts the boxes in %s', async (_, html, boxes) => {
    await show(html);
    expect((await untilSummary()).fields[0].boxes).toBe(boxes);
  });

  test.each([
    ['at the top', '<div>https://bank.example/login</div>', 'bank.example'],
    ['by a padlock', '<p style="margin: 200px 0">🔒 https://bank.example</p>', 'bank.example'],
    ['in a fixed field', '<input readonly value="https://bank.example/">', 'bank.example'],
    ['in a link', '<a href="/">https://bank.example/login</a>', ''],
    ['down the page', '<p style="margin: 200px 0">https://bank.example</p>', ''],
    ["that is the page's own", '<div>🔒 https://garden.example/login</div>', ''],
  ])('tells whether an address %s is a drawn bar', async (_, html, shownAddress) => {
    await show(html);
    await untilSummary({ shownAddress });
  });

  test.each([
    '<title>Forgot your password?</title><input>',
    '<div><script>password = null</script></div><input>',
  ])('takes no label from what is not drawn: %s', async (html) => {
    await show(html);
    await untilSummary({ fields: [{ label: '' }] });
  });

  test('holds the opening and the foot of a large page', async () => {
    const rows = '<li><b>Okra</b> seeds</li>'.repeat(2000);
    await show(`<main style="display: contents"><!-- Note --><p hidden>Gone</p>First<ul>${rows}</ul>
      <div style="display: contents"><p>© Garden</p></div></main>`);
    const { text, copyright, textLength } = await untilSummary();
    expect(text).toMatch(/^First (Okra seeds ){200}/);
    expect(copyright).toBe('© Garden');
    expect(textLength).toBeGreaterThan(20_000);
  });

  test('puts an alert and a dialog before a long text', async () => {
    await show(`<p>${'okra '.repeat(2000)}</p><dialog open>In front</dialog>
      <script>alert('Call us')</script>`);
    await untilSummary({ text: expect.stringMatching(/^Call us In front okra/) });
  });

  test('never holds what was typed', async () => {
    await show(`<label>Note <div id="note" contenteditable></div></label><textarea></textarea>
      <dialog open><h2 contenteditable>.</h2></dialog><input>${PASSWORD}`);
    for (const field of ['#note', 'textarea', 'h2', 'input']) await tab.page.fill(field, 'hunter2');
    await tab.page.focus('#secret');
    await untilSecret('password');
    expect((await run('sent')).join()).not.toContain('hunter');
    expect(await sent('typed')).toHaveLength(1);
  });

  test('is cut to fit a message, and keeps its secret field', async () => {
    const long = '\u0001"'.repeat(60);
    const field = `<input name='${long}' title='${long}' aria-label='x${long}'>`;
    await show(
      `<form action="/${'a'.repeat(400)}">${field.repeat(40)}${PASSWORD}${long.repeat(40)}`,
    );
    expect((await untilAskedFor('password')).length).toBeLessThanOrEqual(LONGEST_MESSAGE);
  });
});

describe('a survey', () => {
  test('comes again when the page changes, but not for a clock', async () => {
    await show('<p>10:00</p><h1>One</h1>');
    await untilSummary();
    await run(`document.querySelector('p').firstChild.data = '10:01'`);
    await tab.page.waitForTimeout(500);
    await run(`document.querySelector('h1').firstChild.data = 'Two'`);
    await untilSummary({ headings: ['Two'] });
    expect(await sent('page')).toHaveLength(2);
  });

  test('comes after a tap that changes only the style sheet', async () => {
    await show(`<style>#secret { display: none } :checked + #secret { display: block }</style>
      <input type="checkbox">${PASSWORD}`);
    await untilAskedFor();
    await tab.page.check('input');
    await untilAskedFor('password');
  });

  test('waits for a page to load, but not for ever', async () => {
    await show('<h1>Half</h1><script src="/stall"></script>', 'commit');
    await tab.page.waitForTimeout(600);
    expect(await sent('page')).toEqual([]);
    await untilSummary({ headings: ['Half'] });
  });

  test('comes before the warning about a field', async () => {
    await show(`${PASSWORD}<script>secret.focus(); ${STOP_TIMERS}</script>`);
    await untilSecret('password');
    expect((await run('sent')).map((data) => JSON.parse(data).guard)).toEqual(['page', 'secret']);
  });

  test('comes although the page has cleared our timer', async () => {
    await show(`<script>${STOP_TIMERS} setInterval(() => (document.title += '.'), 100)</script>`);
    await untilSummary();
  });
});

describe('what a page does', () => {
  const TO = 'https://adverts.example/no-content';

  test.each([
    ['fetch', `fetch(to + '?typed=1', { mode: 'no-cors' })`],
    ['a beacon', 'navigator.sendBeacon(to)'],
    ['XMLHttpRequest', `new XMLHttpRequest().open('POST', to)`],
  ])('a request by %s is an endpoint', async (_, code) => {
    await show('<p>Seeds</p>');
    await untilSummary({ endpoints: [] });
    await run(`{ const to = '${TO}'; fetch('/no-content'); void ${code} }`);
    await untilSummary({ endpoints: [TO] });
  });

  test('an address in its script is an endpoint', async () => {
    await show(`<script>const later = () => fetch('${TO}')</script>`);
    await untilSummary({ endpoints: [TO] });
  });

  test.each([
    ['writeText', `navigator.clipboard.writeText(text).catch(() => {})`],
    ['a hidden field', `field.value = text; field.select(); document.execCommand('copy')`],
    [
      'the copy event',
      `document.oncopy = (event) => event.clipboardData.setData('text/plain', text);
       document.dispatchEvent(new ClipboardEvent('copy', { clipboardData: new DataTransfer() }))`,
    ],
  ])('copying by %s counts, unless the text is on show', async (_, code) => {
    await show('<h1>OKRA10</h1><textarea id="field"></textarea>');
    await run(`{ const text = 'OKRA10'; ${code}; document.title = 'Copied' }`);
    await untilSummary({ title: 'Copied', behaviours: [] });
    await run(`{ const text = 'echo harmless'; ${code} }`);
    await untilSummary({ behaviours: ['writes-clipboard'] });
  });

  test.each([
    ['at once', 'push()'],
    ['a moment later', 'setTimeout(push)'],
  ])('an entry added %s on a step back is a trap, and is not added', async (_, answer) => {
    await show(`<script>const push = () => history.pushState(1, '');
      onpopstate = () => ${answer}; push(); history.back()</script>`);
    await untilSummary({ behaviours: ['traps-back'] });
    expect(await run('history.state')).toBeNull();
  });

  test('a burst of entries is a trap', async () => {
    await show(`<script>for (let n = 1; n < 20; n++) history.pushState(n, '')</script>`);
    await untilSummary({ behaviours: ['traps-back'] });
    expect(await run('history.state')).toBe(2);
  });

  test('entries that follow a tap are no trap', async () => {
    await show(`<a href="#more">More</a><script>onpopstate = () => {
      for (const n of [1, 2, 3]) history.pushState(n, ''); document.title = 'Moved' }</script>`);
    await tab.page.click('a');
    await untilSummary({ title: 'Moved', behaviours: [] });
  });
});

describe('the focus', () => {
  test('is followed by its events when timers are stopped', async () => {
    await show(`${PASSWORD}<script>${STOP_TIMERS}</script>`);
    await tab.page.focus('#secret');
    await untilSecret('password');
  });

  test('is followed by polling when a rewritten document has lost our listeners', async () => {
    await show(
      `<script>onload = () => setTimeout(() => { document.write('${PASSWORD}'); document.close() })</script>`,
    );
    await tab.page.focus('#secret');
    await untilSecret('password');
  });

  test('is followed into a frame by the blur of the window, when timers are stopped', async () => {
    await show(`<iframe sandbox srcdoc='${PASSWORD}'></iframe><script>${STOP_TIMERS}</script>`);
    await tab.page.mouse.click(40, 26);
    await untilSecret('unseen');
  });

  test('is looked at again on a key press, for a field that was relabelled', async () => {
    await show('<input placeholder="Name" oninput="placeholder = \'UPI PIN\'">');
    await tab.page.locator('input').pressSequentially('12');
    await untilSecret('upiPin');
  });

  test('is reported once for a row of boxes, and again when the app asks', async () => {
    await show(`<p>UPI PIN</p><div>${'<input maxlength="1">'.repeat(4)}</div>`);
    for (const box of await tab.page.locator('input').all()) await box.fill('1');
    expect(await kindsSent()).toEqual(['upiPin']);
    await run(`window[Symbol.for('secure-browser')]()`);
    expect(await kindsSent()).toEqual(['upiPin', 'upiPin']);
  });

  test('a touch on a keypad counts as the focus', async () => {
    await show(`<p>UPI PIN</p><p>${keypad((digit) => `<input type="button" value="${digit}">`)}`);
    await tab.page.click('[value="4"]');
    await untilSecret('upiPin');
  });
});

describe('a fault', () => {
  test.each([
    ['getComputedStyle = null', 'password'],
    ['Element.prototype.closest = null', 'password'],
    ['Range = null', 'password'],
    ['Element.prototype.getClientRects = null', 'password'],
    ['String.prototype.normalize = null', 'unseen'],
  ])('after %s does not silence the warning', async (sabotage, kind) => {
    await show(`${PASSWORD}<script>${sabotage}; secret.focus()</script>`);
    await untilSecret(kind);
  });

  test('in one part of the summary leaves the others', async () => {
    await show(`<h1>Bank</h1><img src="/logo.png" width="9" height="9">${PASSWORD}<script>
      Object.defineProperty(HTMLImageElement.prototype, 'alt', { get: () => null.part })</script>`);
    await untilSummary({ headings: ['Bank'], logos: [], fields: [{ type: 'password' }] });
  });

  // Each of these hides a property of the document, the window or a form.
  const CLOBBERING = `activeElement body title children parentNode previousSibling action matches
    querySelectorAll getAttribute nodeType textContent innerText shadowRoot defaultView readyState
    contentDocument getElementById childNodes isContentEditable baseURI host type`.split(/\s+/);
  const name = fc.constantFrom(...CLOBBERING);
  const words = fc.oneof(fc.lorem({ maxCount: 4 }), fc.string({ unit: 'grapheme', maxLength: 9 }));
  const text = words.map((each) => each.replace(/[<&"]/g, '').replace(/[a-z]{2}/gi, '$&q'));
  const clutter = fc.oneof(
    text,
    text.map((each) => `<h1>${each}</h1><!-- ${each.length} -->`),
    text.map((each) => `<title>${each}</title>`),
    name.map((each) => `<img name="${each}">`),
    name.map((each) => `<input type="hidden" name="${each}">`),
    name.map((each) => `<form name="${each}"></form>`),
    fc.constantFrom(
      '<svg><title>Mark</title><text>7</text><a href="/">x</a></svg>',
      '<math><mi>x</mi></math>',
      '<label for="nothing"></label>',
      '<select><option>One</select>',
      '<template><input type="password"></template>',
      '<object></object><embed><video></video>',
      '<div contenteditable="false"><b></b></div>',
      '<a href="http://[bad">x</a><img src="data:,">',
      '<input aria-labelledby="missing  too" form="absent">',
      '<base href="about:blank">',
    ),
  );
  const wrapper = fc.constantFrom('div', 'form', 'label', 'span', 'x-box', 'fieldset', 'h2', 'li');
  const field = fc.constantFrom(
    ['<input id="secret" type="password">', 'password'],
    ['<input id="secret" placeholder="Card number">', 'card'],
    ['<label>Enter OTP <input id="secret"></label>', 'otp'],
    ['<textarea id="secret" aria-label="Recovery phrase"></textarea>', 'recoveryPhrase'],
    ['<div id="secret" contenteditable aria-label="UPI PIN"></div>', 'upiPin'],
    ['<b id="l">आधार संख्या</b><input id="secret" aria-labelledby="l none">', 'aadhaar'],
  );
  const layer = fc.tuple(
    wrapper,
    fc.array(clutter, { maxLength: 3 }),
    fc.array(clutter, { maxLength: 2 }),
  );
  const wrap = (inner, [tag, before, after]) =>
    `<${tag}>${before.join('')}${inner}${after.join('')}</${tag}>`;

  test('never comes of odd markup, in 500 generated pages', async () => {
    const pages = fc
      .sample(fc.tuple(field, fc.array(layer, { maxLength: 6 })), { seed: 12, numRuns: 500 })
      .map(([[markup, kind], layers]) => ({ html: layers.reduce(wrap, markup), kind }));
    await show('<body>');
    // Loading each would take ten times as long.
    const reports = await run(`const { body } = document;
      ${JSON.stringify(pages)}.map(({ html }) => {
        body.innerHTML = html;
        sent = [];
        body.querySelector('#secret').focus();
        window[Symbol.for('secure-browser')]();
        return sent.map((data) => JSON.parse(data));
      })`);

    pages.forEach(({ html, kind }, index) => {
      const last = (guard) => reports[index].findLast((message) => message.guard === guard);
      expect({
        html,
        warned: last('secret')?.kind,
        asked: kindsIn(last('page')?.page ?? { fields: [] }),
      }).toEqual({
        html,
        warned: kind,
        asked: expect.arrayContaining([kind]),
      });
    });
  });
});
