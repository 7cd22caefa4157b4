// Made by npm run generate.
export const RULES_VERSION = '8dc616f3';
