// Made by npm run generate.
export const RULES_VERSION = '40b3a8e1';
