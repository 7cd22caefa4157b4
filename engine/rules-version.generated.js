// Made by npm run generate.
export const RULES_VERSION = '31708a32';
