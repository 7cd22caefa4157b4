// Made by npm run generate.
export const RULES_VERSION = '504e0cec';
