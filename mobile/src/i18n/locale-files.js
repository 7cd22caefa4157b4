// Metro bundles every language's app/index.js, so a new language needs no line here.
export const localeFiles = require.context('../../../locales', true, /\/app\/index\.js$/);
