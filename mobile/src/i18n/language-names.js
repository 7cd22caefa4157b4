/** Each language in its own script, and in English for whoever is helping its reader. */
export const LANGUAGE_NAMES = {
  en: { own: 'English', english: 'English' },
  hi: { own: 'हिन्दी', english: 'Hindi' },
  ta: { own: 'தமிழ்', english: 'Tamil' },
  te: { own: 'తెలుగు', english: 'Telugu' },
  kn: { own: 'ಕನ್ನಡ', english: 'Kannada' },
};
