// Made by npm run generate.
export const RULES_VERSION = '9c2bd7e9';
