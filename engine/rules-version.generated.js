// Made by npm run generate.
export const RULES_VERSION = '632a5403';
