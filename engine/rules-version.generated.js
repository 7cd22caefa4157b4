// Made by npm run generate.
export const RULES_VERSION = 'a4bc6865';
