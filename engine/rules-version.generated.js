// Made by npm run generate.
export const RULES_VERSION = '23fae957';
