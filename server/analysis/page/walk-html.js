import { Tokenizer } from 'htmlparser2';

const ignore = () => {};

/**
 * Calls `onOpen(name, attributes)`, `onClose(name)` and `onText(text)` in document order. It uses
 * the tokenizer alone because the parser's stack takes quadratic time on deeply nested tags.
 */
export function walkHtml(html, { onOpen, onClose, onText }) {
  const nameAt = (start, end) => html.slice(start, end).toLowerCase();
  let tag, attributes, attribute, value;
  const open = () => onOpen(tag, attributes);

  const tokenizer = new Tokenizer(
    {},
    {
      onopentagname(start, end) {
        tag = nameAt(start, end);
        attributes = Object.create(null);
      },
      onattribname(start, end) {
        attribute = nameAt(start, end);
        value = '';
      },
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: (codePoint) => (value += String.fromCodePoint(codePoint)),
      onattribend: () => (attributes[attribute] ??= value),
      onopentagend: open,
      onselfclosingtag: open,
      onclosetag: (start, end) => onClose(nameAt(start, end)),
      ontext: (start, end) => onText(html.slice(start, end)),
      ontextentity: (codePoint) => onText(String.fromCodePoint(codePoint)),
      oncdata: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onend: ignore,
      onprocessinginstruction: ignore,
    },
  );
  tokenizer.write(html);
  tokenizer.end();
}
