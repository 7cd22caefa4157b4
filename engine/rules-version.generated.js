// Made by npm run generate.
export const RULES_VERSION = '1de9af7d';
