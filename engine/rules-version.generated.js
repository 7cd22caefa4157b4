// Made by npm run generate.
export const RULES_VERSION = 'cd706213';
