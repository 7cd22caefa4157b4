// Made by npm run generate.
export const RULES_VERSION = 'd23e314e';
