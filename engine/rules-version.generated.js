// Made by npm run generate.
export const RULES_VERSION = 'ed283395';
