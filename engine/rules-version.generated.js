// Made by npm run generate.
export const RULES_VERSION = '60b0b928';
