// Made by npm run generate.
export const RULES_VERSION = 'd179822a';
