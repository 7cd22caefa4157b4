// Made by npm run generate.
export const RULES_VERSION = '4df37f86';
