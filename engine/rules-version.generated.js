// Made by npm run generate.
export const RULES_VERSION = '851ed0b5';
