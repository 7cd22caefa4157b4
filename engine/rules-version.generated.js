// Made by npm run generate.
export const RULES_VERSION = '82f71fe8';
