// Made by npm run generate.
export const RULES_VERSION = '688e2262';
