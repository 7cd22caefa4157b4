// Model-written honest pages. The captures' honest pages are nearly all long, so without these a
// model learns that every short page is a scam. They are trained on, and counted in no figure.

const NAMES =
  `Sharma Traders, Green Valley School, Lotus Clinic, Kaveri Textiles, Northwind Logistics,
  Anand Caterers, Bluebell Library, Sunrise Academy, Vertex Labs, Malabar Spices, Orion CRM, Tasknest,
  Riverside Rotary, St Marys College, Deccan Motors, Pixelforge, Nandini Dairy, Atelier Moreau,
  Baeckerei Huber, Casa Oliva, Quillpad, Harbour Dental, Sri Balaji Chits, Zenith Payroll, Fernhill,
  Annapurna Foods, Metro Diagnostics, Kite Studio, Vidya Mandir, Coastal Realty`.split(/,\s+/);

const field = (name, label, type = 'text') => ({ name, label, type });
const USER_FIELDS = [
  field('username', 'Username'),
  field('email', 'Email', 'email'),
  field('email', 'Email address'),
  field('user_id', 'User ID'),
  field('roll', 'Roll number'),
  field('emp_code', 'Employee code'),
  field('mobile', 'Mobile number', 'tel'),
];
const PASSWORD = field('password', 'Password', 'password');
const CONTACT = [field('name', 'Name'), USER_FIELDS[1], field('message', 'Message', 'textarea')];
const CARD = [field('card_number', 'Card number'), field('expiry', 'MM/YY'), field('cvv', 'CVV')];
const ACTIONS = ['', '', '/login', '/session', 'index.php', 'login.php', 'Login.aspx'];

const SIGN_IN_LINES = [
  'Remember me Forgot password?',
  'Sign in to start your session',
  'Welcome back! Please sign in to continue. Forgot your password?',
  "Don't have an account? Sign up",
  'Sign in to your account. Or continue with Google',
  'Staff only. Contact the office if you cannot log in.',
  'Please enter your details. New here? Create an account',
  'Your session has expired. Please log in again.',
  'कृपया लॉगिन करें पासवर्ड भूल गए?',
  'உள்நுழையவும் கடவுச்சொல் மறந்துவிட்டதா?',
  '',
];
// The sign-in pages of software that honest sites run: [title, text].
const STOCK_SIGN_INS = [
  [
    'Log In ‹ NAME — WordPress',
    'Powered by WordPress Username or Email Address Password Remember Me Lost your password? Go to NAME',
  ],
  ['NAME: Log in to the site', 'Skip to main content Log in to NAME Lost password? Cookies notice'],
  ['Log in | Django site admin', 'NAME administration Username: Password:'],
  [
    'Roundcube Webmail :: Welcome to Roundcube Webmail',
    'Username Password Login Roundcube Webmail Get support',
  ],
  ['Sign in to NAME', 'NAME Sign in to your account Username or email Password Forgot Password?'],
  [
    'Login | NAME',
    'Your Logo Email Password Log in Reset Password Manage Databases Powered by Odoo',
  ],
];
const NOTICES = [
  ['Coming soon', 'Our new website is on its way. Please check back soon.'],
  ['Under maintenance', 'We are making some improvements and will be back shortly.'],
  ['Page not found', 'Sorry, we could not find that page. Go back to the home page.'],
  ['Thank you', 'We have received your message and will reply within two working days.'],
  ['Home', 'Open Monday to Saturday, 9 am to 8 pm. Call us or message us on WhatsApp.'],
  ['Welcome', 'Serving families since 1987. Find us on Google Maps. Follow us on Instagram.'],
  ['Menu', 'Masala dosa 80 Filter coffee 30 Meals 140. Pay by cash, Paytm or Google Pay.'],
  ['Links', 'Portfolio Blog GitHub LinkedIn Twitter Email me'],
  ['Invitation', 'Together with our families we invite you to celebrate with us. Venue and map.'],
  ['Downloads', 'Download the brochure, the fee structure and the admission form as PDF files.'],
  ['Index of /', 'Name Last modified Size Description Parent Directory'],
  ['स्वागत है', 'हमारी दुकान सुबह नौ बजे से रात आठ बजे तक खुली रहती है।'],
  ['స్వాగతం', 'మా పాఠశాలలో ప్రవేశాలు ప్రారంభమయ్యాయి.'],
  ['ಸ್ವಾಗತ', 'ನಮ್ಮ ಅಂಗಡಿಗೆ ಭೇಟಿ ನೀಡಿ.'],
];

const BRANDS =
  `SBI, HDFC Bank, ICICI Bank, Axis Bank, Canara Bank, Paytm, PhonePe, Google, Amazon, Flipkart, Apple,
  Microsoft, Facebook, Instagram, WhatsApp, Netflix, PayPal, Jio, Airtel, LIC, IRCTC, Aadhaar, DHL, YouTube`.split(
    /,\s+/,
  );
// Honest pages that name a brand, or use a scam's words: [title, text].
const MENTIONS = [
  [
    'BRAND exam coaching',
    'Practice papers and classes for the BRAND recruitment exam. New batch on Monday.',
  ],
  ['We now take orders through BRAND', 'You can reach us through BRAND as well as at the shop.'],
  ['BRAND near the bus stand: timings and directions', 'Address, phone number and working hours.'],
  ['How I got a job at BRAND', 'Notes on my interviews, and what I would do differently.'],
  [
    'BRAND shares rise after results',
    'The company reported higher profit for the quarter on Friday.',
  ],
  [
    'Workshop on BRAND for beginners',
    'Saturday at ten in the seminar hall. Entry is free for students.',
  ],
  ['BRAND agent and consultant in Mysuru', 'Twenty years of service. Visit our office or call us.'],
  ['Our partner BRAND visits the campus', 'Photos from the placement drive.'],
  [
    'Congratulations to our toppers',
    'Congratulations to everyone who took part this year. Well done!',
  ],
  [
    'Confirm your email',
    'Almost done. To verify your account, use the code that we have just sent you.',
  ],
  ['Forms', 'Click to download the document, fill it in and bring it to the office.'],
];

const titled = (random, name, what) =>
  random.pick([`${what} | ${name}`, `${name} - ${what}`, `${name} ${what}`, name, name, what]);

const withForm = (random, name, what, line, fields, button) => {
  const action = random.pick(ACTIONS);
  return {
    title: titled(random, name, what),
    text: `${random.pick([name, what])} ${fields.map(({ label }) => label).join(' ')} ${button} ${line}`,
    fields: fields.map((each) => ({ ...each, action })),
    buttons: [button],
  };
};

function signIn(random, name) {
  const what = random.pick(['Login', 'Sign in', 'Log In', 'Admin Login', 'Student Portal', 'ERP']);
  const fields = [random.pick(USER_FIELDS), PASSWORD];
  const button = random.pick(['Login', 'Sign in', 'Log in', 'Submit', 'Continue']);
  return withForm(random, name, what, random.pick(SIGN_IN_LINES), fields, button);
}

function stockSignIn(random, name) {
  const [title, text] = random.pick(STOCK_SIGN_INS).map((each) => each.replaceAll('NAME', name));
  return { ...signIn(random, name), title, text };
}

/** A box and a button, as on a club's or an office's home-made page. */
function bareForm(random, name) {
  const what = random.pick([
    'Members',
    'Members area',
    'Staff',
    'Sign in',
    'Login',
    'Account',
    'Checkout',
    'Library',
    '',
  ]);
  const fields = random.pick([
    [PASSWORD],
    [USER_FIELDS[0], PASSWORD],
    [random.pick(USER_FIELDS), PASSWORD],
    CARD,
  ]);
  const isLabelled = random.below(2) === 0;
  const page = withForm(
    random,
    name,
    what,
    '',
    fields,
    random.pick(['Sign in', 'Go', 'Continue', '']),
  );
  return {
    ...page,
    title: random.pick([what, `${what} sign in`, page.title]),
    text: isLabelled ? page.text : what,
    fields: page.fields.map((each) => (isLabelled ? each : { ...each, label: '' })),
    isBare: true,
  };
}

function otherForm(random, name) {
  const [what, line, fields, button] = random.pick([
    ['Contact', 'We would love to hear from you.', CONTACT, 'Send'],
    [
      'Verify your email',
      'Enter the code to verify your account.',
      [field('code', 'Verification code')],
      'Verify',
    ],
    ['Verify mobile', 'We sent a code to your phone. Resend', [field('otp', 'OTP')], 'Verify'],
    ['Checkout', 'Order summary Subtotal Delivery Total', CARD, 'Pay now'],
    ['Results', 'Semester examination results', [USER_FIELDS[4]], 'View result'],
    ['Reset password', 'We will email you a link.', [USER_FIELDS[1]], 'Send link'],
    ['Admission', 'Apply for this year', [...CONTACT, field('aadhaar', 'Aadhaar number')], 'Apply'],
    ['Donate', 'Receipts are sent by email.', [...CONTACT, field('pan', 'PAN')], 'Donate'],
  ]);
  return withForm(random, name, what, line, fields, button);
}

function notice(random, name) {
  const [what, line] = random.pick(NOTICES);
  return { title: titled(random, name, what), text: `${random.pick([name, what])} ${line}` };
}

function mention(random, name) {
  const brand = random.pick(BRANDS);
  const [what, line] = random.pick(MENTIONS).map((each) => each.replaceAll('BRAND', brand));
  const { fields, buttons, text } = random.below(4) === 0 ? signIn(random, name) : { text: '' };
  const title = random.pick([what, `${what} | ${name}`, `${what} - ${name}`]);
  return { title, text: `${random.pick([what, ''])} ${line} ${text}`, fields, buttons };
}

const appShell = (random, name) => ({
  title: random.pick([name, name, `${name} App`, 'Dashboard', 'React App', 'Home', '']),
  text: random.pick(['', '', 'Loading...', name]),
});

const KINDS = [
  signIn,
  signIn,
  signIn,
  stockSignIn,
  bareForm,
  bareForm,
  otherForm,
  otherForm,
  notice,
  notice,
  mention,
  mention,
  appShell,
];

/** Summaries of short honest pages: sign-in boxes, small forms, notices and app shells. */
export function plainPages(random, count) {
  return Array.from({ length: count }, () => {
    const name = random.pick(NAMES);
    const page = random.pick(KINDS)(random, name);
    if (page.isBare || page.text.length < 30) return page;
    const copyright = random.pick(['', `© ${name}`, `Copyright ${name}. All rights reserved.`]);
    const links = Array.from({ length: random.below(6) }, () => random.pick(['/', '/', '/', '']));
    const headings = random.pick([[], [name], [page.title]]);
    return { ...page, text: `${page.text} ${copyright}`, copyright, links, headings };
  });
}
