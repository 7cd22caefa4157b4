export default {
  signIn: {
    emailTitle: 'Sign in',
    emailIntro:
      'Enter your email address and we will send you a 6-digit code. No password is needed.',
    emailLabel: 'Email address',
    sendCode: 'Send code',
    codeTitle: 'Check your email',
    codeIntro: 'The code works for %{minutes} minutes. We sent it to:',
    codeLabel: '6-digit code',
    confirm: 'Sign in',
    startAgain: 'Get a new code or change email address',
    failureTitle: 'Sign-in could not start',
    failureAdvice: 'Close this page and sign in again from the app.',
    problems: {
      invalidEmail: 'Enter one email address, like name@example.com.',
      tooManyCodes: 'Too many codes were requested. Try again %{when}.',
      mailFailed: 'We could not send the email. Check the address and try again.',
      mailIsDown:
        'We could not send the email because of a problem on our side. Try again in a few minutes.',
      incompleteCode: 'Enter all 6 digits of the code.',
      wrongCode: 'That code is not right. Use the one in the newest email.',
      spentCode: 'That code has expired or was tried too many times. Ask for a new one.',
      serverFailed: 'Something went wrong on our side. Try again in a moment.',
    },
  },
  mail: {
    subject: 'Your Url Safety Checker sign-in code',
    body: 'Your sign-in code is %{code}\n\nIt works for %{minutes} minutes. Never tell it to anyone: we will never ask for it by phone or message. If you did not ask for it, ignore this email.\n',
  },
  command: {
    safe: 'Safe',
    unknown: 'Unknown',
    risky: 'Risky',
    unchecked: 'Not checked',
    score: 'Phishing score',
    leadsTo: 'Leads to',
    signals: 'Signals',
  },
};
