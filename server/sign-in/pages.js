import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fill, serverTexts } from '../../engine/index.js';
import { CODE_MINUTES } from './attempts.js';
import { html, trusted } from './html.js';

// Browsers hash a style after turning its line ends into \n, whatever Git checked out.
const STYLE = readFileSync(new URL('./page.css', import.meta.url), 'utf8').replaceAll('\r', '');
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`;

const LOGO = html`<svg viewBox="0 0 48 48" aria-hidden="true">
  <path
    d="M3 13V8a5 5 0 0 1 5-5h5M35 3h5a5 5 0 0 1 5 5v5M45 35v5a5 5 0 0 1-5 5h-5M13 45H8a5 5 0 0 1-5-5v-5"
  />
  <path d="M24 11l11 4v9c0 7-5 11-11 14-6-3-11-7-11-14v-9z" />
</svg>`;

function page(language, title, content) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Url Safety Checker</title>
        ${trusted(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header lang="en">
          ${LOGO}<span>Url Safety <b>Checker</b></span>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.toString();
}

function waitText(seconds, language) {
  const minutes = Math.ceil(seconds / 60);
  const [amount, unit] = minutes > 90 ? [Math.ceil(minutes / 60), 'hour'] : [minutes, 'minute'];
  return new Intl.RelativeTimeFormat(language).format(amount, unit);
}

function problemNote({ language, problem, wait }) {
  if (!problem) return '';
  const text = serverTexts(language).signIn.problems[problem];
  return html`<p id="problem" role="alert">
    ${wait ? fill(text, { when: waitText(wait, language) }) : text}
  </p>`;
}

const FAULTS_OF_THE_FIELD = ['invalidEmail', 'incompleteCode', 'wrongCode'];
const problemAttributes = ({ problem }) =>
  problem &&
  html`aria-describedby="problem" aria-invalid="${String(FAULTS_OF_THE_FIELD.includes(problem))}"`;

export function emailPage(view) {
  const text = serverTexts(view.language).signIn;
  return page(
    view.language,
    text.emailTitle,
    html`<p>${text.emailIntro}</p>
      <form method="post" action="authorize${view.search}" novalidate>
        <label for="email">${text.emailLabel}</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${view.email}"
          autocomplete="email"
          autocapitalize="none"
          spellcheck="false"
          required
          autofocus
          ${problemAttributes(view)}
        />
        ${problemNote(view)}
        <button type="submit">${text.sendCode}</button>
      </form>`,
  );
}

export function codePage(view) {
  const text = serverTexts(view.language).signIn;
  return page(
    view.language,
    text.codeTitle,
    html`<p>${fill(text.codeIntro, { minutes: CODE_MINUTES })} <strong>${view.email}</strong></p>
      <form method="post" action="verify${view.search}" novalidate>
        <input type="hidden" name="email" value="${view.email}" />
        <input type="hidden" name="attempt" value="${view.attempt}" />
        <label for="code">${text.codeLabel}</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
          ${problemAttributes(view)}
        />
        ${problemNote(view)}
        <button type="submit">${text.confirm}</button>
      </form>
      <form method="post" action="again${view.search}">
        <input type="hidden" name="email" value="${view.email}" />
        <button type="submit" class="quiet">${text.startAgain}</button>
      </form>`,
  );
}

/** For a request that the app would not make. `cause` is for its developer, so it is English. */
export function failurePage({ language, cause }) {
  const text = serverTexts(language).signIn;
  return page(
    language,
    text.failureTitle,
    html`<p>${text.failureAdvice}</p>
      <code lang="en">${cause}</code>`,
  );
}
