// Made by npm run generate.
export const RULES_VERSION = '5de3bd1c';
