// Made by npm run generate.
export const RULES_VERSION = '28e1c9e4';
