// Made by npm run generate.
export const RULES_VERSION = '49b5d070';
