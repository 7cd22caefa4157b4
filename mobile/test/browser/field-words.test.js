import { FIELD_WORDS } from '@/features/browser/page-script/injected/field-words';

const kindOf = (words) => FIELD_WORDS.find(([, pattern]) => pattern.test(words))?.[0];

const LABELS = {
  password: ['password', 'mpin', 'पासवर्ड', 'கடவுச்சொல்', 'పాస్వర్డ్', 'ಪಾಸ್ವರ್ಡ್'],
  otp: ['enter otp', 'one time code', 'ओटीपी', 'ஓடிபி', 'ఓటీపీ', 'ಒಟಿಪಿ'],
  card: ['cc number', 'cvv', 'कार्ड नंबर', 'அட்டை எண்', 'కార్డు నంబర్', 'ಕಾರ್ಡ್ ಸಂಖ್ಯೆ'],
  upiPin: ['upi pin', 'यूपीआई पिन', 'upi பின்', 'యూపీఐ పిన్', 'ಯುಪಿಐ ಪಿನ್'],
  aadhaar: ['aadhar no', 'आधार संख्या', 'ஆதார் எண்', 'ఆధార్ నంబర్', 'ಆಧಾರ್ ಸಂಖ್ಯೆ'],
  pan: [
    'pan card number',
    'enter your pan',
    ' | pan | ',
    'पैन नंबर',
    'பான் எண்',
    'పాన్ నంబర్',
    'ಪ್ಯಾನ್ ಸಂಖ್ಯೆ',
  ],
};

test.each(Object.entries(LABELS))('%s is known in all five languages', (kind, labels) => {
  expect(labels.map(kindOf)).toEqual(labels.map(() => kind));
});

test.each([
  'pin code',
  '6 digit pin code',
  'पिन कोड',
  'company',
  'frying pan size',
  'panchayat',
  'passenger name',
  'gift card number',
  'upi id',
  'hotpot',
  'ஜப்பான்',
  'जिले के आधार पर',
])('"%s" is an ordinary field', (label) => {
  expect(kindOf(label)).toBeUndefined();
});
