// Made by npm run generate.
export const RULES_VERSION = 'dcb82e4e';
