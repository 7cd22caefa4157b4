// Made by npm run generate.
export const RULES_VERSION = '9ea59011';
