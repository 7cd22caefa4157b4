import enBrowser from './locales/en/browser.json';
import enCore from './locales/en/core.json';
import enEntry from './locales/en/entry.json';
import enRecords from './locales/en/records.json';
import hiBrowser from './locales/hi/browser.json';
import hiCore from './locales/hi/core.json';
import hiEntry from './locales/hi/entry.json';
import hiRecords from './locales/hi/records.json';
import knBrowser from './locales/kn/browser.json';
import knCore from './locales/kn/core.json';
import knEntry from './locales/kn/entry.json';
import knRecords from './locales/kn/records.json';
import taBrowser from './locales/ta/browser.json';
import taCore from './locales/ta/core.json';
import taEntry from './locales/ta/entry.json';
import taRecords from './locales/ta/records.json';
import teBrowser from './locales/te/browser.json';
import teCore from './locales/te/core.json';
import teEntry from './locales/te/entry.json';
import teRecords from './locales/te/records.json';

export const TRANSLATIONS = {
  en: { ...enCore, ...enBrowser, ...enEntry, ...enRecords },
  hi: { ...hiCore, ...hiBrowser, ...hiEntry, ...hiRecords },
  ta: { ...taCore, ...taBrowser, ...taEntry, ...taRecords },
  te: { ...teCore, ...teBrowser, ...teEntry, ...teRecords },
  kn: { ...knCore, ...knBrowser, ...knEntry, ...knRecords },
};
