// Made by npm run generate.
export const RULES_VERSION = 'fee0628f';
