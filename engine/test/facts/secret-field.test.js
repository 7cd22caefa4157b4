import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECRET_KINDS, secretKindOf } from '../../facts/secret-field.js';

// In English, Hindi, Tamil, Telugu and Kannada, and then other ways of saying it.
const LABELS = {
  upiPin: 'UPI PIN; यूपीआई पिन; யுபிஐ பின்; యూపీఐ పిన్; ಯುಪಿಐ ಪಿನ್; Enter 6 digit UPI-PIN',
  atmPin: 'ATM PIN; एटीएम पिन; ஏடிஎம் பின்; ఏటీఎం పిన్; ಎಟಿಎಂ ಪಿನ್; Debit card PIN',
  recoveryPhrase: 'Seed phrase; रिकवरी फ़्रेज़; மீட்புச் சொற்றொடர்; రికవరీ పదబంధం; ರಿಕವರಿ ಪದಗುಚ್ಛ; Word #12',
  otp: 'O.T.P; ओटीपी; ஓடிபி; ఓటీపీ; ಒಟಿಪಿ; Enter the 6-digit code; One-time password; Enter the OTP sent to your email or phone',
  aadhaar: 'Aadhar no; आधार संख्या; ஆதார் எண்; ఆధార్ సంఖ్య; ಆಧಾರ್ ಸಂಖ್ಯೆ',
  pan: 'PAN; पैन नंबर; பான் எண்; పాన్ నంబర్; ಪ್ಯಾನ್ ಸಂಖ್ಯೆ; ABCDE1234F',
  card: 'Card number; कार्ड नंबर; அட்டை எண்; కార్డ్ నంబర్; ಕಾರ್ಡ್ ಸಂಖ್ಯೆ; CVV; 1234 5678 9012 3456; MM / YY',
  account: 'A/C No.; खाता संख्या; கணக்கு எண்; ఖాతా సంఖ్య; ಖಾತೆ ಸಂಖ್ಯೆ',
  password: 'Password; पासवर्ड; கடவுச்சொல்; పాస్‌వర్డ్; ಪಾಸ್‌ವರ್ಡ್; MPIN; PASSW0RD *; Pāssword; Pass***',
};

test('knows each secret by its label, in five languages', () => {
  for (const kind of SECRET_KINDS) {
    for (const label of LABELS[kind].split('; '))
      assert.equal(secretKindOf({ label }), kind, label);
  }
});

test('knows a secret by its markup', () => {
  for (const [field, kind] of [
    [{ type: 'password' }, 'password'],
    [{ name: 'txtPassword' }, 'password'],
    [{ name: 'debitCardNo' }, 'card'],
    [{ autocomplete: 'cc-number' }, 'card'],
    [{ autocomplete: 'one-time-code' }, 'otp'],
    [{ name: 'cvv2', type: 'password' }, 'card'],
    [{ name: 'search', label: 'Card number' }, 'card'],
    [{ type: 'email', label: 'Password' }, 'password'],
    [{ boxes: 6 }, 'otp'],
    [{ boxes: 12 }, 'recoveryPhrase'],
    [{ boxes: 4, type: 'password', label: 'PIN' }, 'password'],
    [{ type: 'keypad', label: 'Enter PIN' }, 'password'],
  ]) {
    assert.equal(secretKindOf(field), kind, JSON.stringify(field));
  }
});

test('leaves everyday fields alone', () => {
  const labels =
    `PIN code; पिन कोड; Passport number; Library card number; Gift card number; Company; Name on card
    ; Search credit cards; DD/MM/YY; Enter your email to reset your password; Username or account number
    ; Frying pan size; राशन कार्ड नंबर; Captcha verification code`.split(/\s*; /);
  const fields = [
    ...labels.map((label) => ({ label })),
    { type: 'hidden', name: 'pwd' },
    { name: 'forgot_password_email' },
    { boxes: 6, label: 'PIN code' },
    { type: 'keypad', label: 'How likely are you to recommend us?' },
  ];
  for (const field of fields) assert.equal(secretKindOf(field), null, JSON.stringify(field));
});
