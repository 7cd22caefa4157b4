class Markup extends String {}

/** Only for text that this package ships. */
export const trusted = (text) => new Markup(text);

function render(value) {
  if (value instanceof Markup) return value;
  return String(value || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value stays text, unless it came from another such template. */
export const html = (strings, ...values) =>
  trusted(String.raw({ raw: strings }, ...values.map(render)));
