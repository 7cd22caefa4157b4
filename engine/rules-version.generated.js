// Made by npm run generate.
export const RULES_VERSION = '7cbf260a';
