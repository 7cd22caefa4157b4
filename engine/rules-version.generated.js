// Made by npm run generate.
export const RULES_VERSION = '1f52752f';
