// Made by npm run generate.
export const RULES_VERSION = 'ddeb4cc5';
