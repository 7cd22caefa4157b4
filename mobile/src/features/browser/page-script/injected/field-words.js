/**
 * How fields are labelled in English, Hindi, Tamil, Telugu and Kannada. The first match wins, so
 * "UPI PIN" is not taken for a password. In India "PIN code" is the postal code.
 */
export const FIELD_WORDS = [
  ['upiPin', /\bupi ?pin\b|(?:upi|यूपीआई|யுபிஐ|யூபிஐ|యూపీఐ|యుపిఐ|ಯುಪಿಐ) ?(?:pin|पिन|பின்|పిన్|ಪಿನ್)/],
  [
    'otp',
    /\bo ?t ?p\b|one ?time (?:code|pass|pin)|(?:verification|sms|authentication) code|\b2fa\b|ओ ?टी ?पी|वन ?टाइम|सत्यापन कोड|ஓடிபி|ஒருமுறை கடவு|சரிபார்ப்புக்? குறியீ|ఓటీపీ|ఓటిపి|ధృవీకరణ కోడ్|ಒಟಿಪಿ|ಓಟಿಪಿ|ಪರಿಶೀಲನಾ ಕೋಡ್/,
  ],
  ['aadhaar', /\baa?dhaa?r|आधार(?! पर|ित)|ஆதார்|ఆధార్|ಆಧಾರ್/],
  [
    'pan',
    /\bpan ?(?:card|no\b|num|id\b|detail)|(?:^|\| |your |enter |txt |user )pan ?(?:$|[|(/]|or\b|here)|permanent account|पैन(?!ल)|(?:^| )(?:பான்|పాన్|ಪ್ಯಾನ್|ಪಾನ್)(?: |$)/,
  ],
  [
    'card',
    /\bcc ?(?:num|csc|exp)|(?<!gift |loyalty |library |ration )\bcard ?(?:n[ou]|exp|pin|detail)|(?:credit|debit|atm) ?card|\bcv[vc]2?\b|कार्ड (?:नंबर|नम्बर|संख्या)|(?:डेबिट|क्रेडिट|एटीएम) कार्ड|सीवीवी|(?:அட்டை|கார்டு) எண்|சிவிவி|కార్డ[ు్] (?:నంబర|నెంబర|సంఖ్య)|సీవీవీ|ಕಾರ್ಡ್ (?:ಸಂಖ್ಯೆ|ನಂಬರ್)|ಸಿವಿವಿ/,
  ],
  [
    'password',
    /pass ?(?:word|code|phrase)|\bpasswd\b|\bpwd\b|\b(?:m|t|i|atm|login|secret) ?pin\b|digit pin\b(?! ?code)|पासवर्ड|एटीएम पिन|கடவுச் ?சொல்|கடவுச்சொல்ல|பாஸ்வேர்ட|పాస్ ?వర్డ్|ಪಾಸ್ ?ವರ್ಡ್|ಗುಪ್ತಪದ/,
  ],
];
