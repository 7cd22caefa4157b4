// Made by npm run generate.
export const RULES_VERSION = '3b4f638e';
