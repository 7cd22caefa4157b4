// What could move the cursor, recolour or retitle a terminal, end a line or reverse its text.
const CONTROLS = /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;

const escape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Shows control characters as escapes. They are JSON's, so a line of JSON keeps its meaning. */
export const printable = (text) => text.replace(CONTROLS, escape);
