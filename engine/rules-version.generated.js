// Made by npm run generate.
export const RULES_VERSION = '9971b8a8';
