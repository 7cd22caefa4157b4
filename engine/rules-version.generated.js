// Made by npm run generate.
export const RULES_VERSION = 'c12ba283';
