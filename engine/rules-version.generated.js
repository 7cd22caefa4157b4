// Made by npm run generate.
export const RULES_VERSION = '77d1e3fd';
