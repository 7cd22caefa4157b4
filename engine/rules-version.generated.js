// Made by npm run generate.
export const RULES_VERSION = '12b7d670';
