import en_browser from './locales/en/browser.json';
import en_core from './locales/en/core.json';
import en_entry from './locales/en/entry.json';
import en_records from './locales/en/records.json';
import hi_browser from './locales/hi/browser.json';
import hi_core from './locales/hi/core.json';
import hi_entry from './locales/hi/entry.json';
import hi_records from './locales/hi/records.json';
import kn_browser from './locales/kn/browser.json';
import kn_core from './locales/kn/core.json';
import kn_entry from './locales/kn/entry.json';
import kn_records from './locales/kn/records.json';
import ta_browser from './locales/ta/browser.json';
import ta_core from './locales/ta/core.json';
import ta_entry from './locales/ta/entry.json';
import ta_records from './locales/ta/records.json';
import te_browser from './locales/te/browser.json';
import te_core from './locales/te/core.json';
import te_entry from './locales/te/entry.json';
import te_records from './locales/te/records.json';

export const TRANSLATIONS = {
  en: { ...en_core, ...en_browser, ...en_entry, ...en_records },
  hi: { ...hi_core, ...hi_browser, ...hi_entry, ...hi_records },
  ta: { ...ta_core, ...ta_browser, ...ta_entry, ...ta_records },
  te: { ...te_core, ...te_browser, ...te_entry, ...te_records },
  kn: { ...kn_core, ...kn_browser, ...kn_entry, ...kn_records },
};
