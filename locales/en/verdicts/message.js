export default {
  tactics: {
    'police-threat':
      'This message threatens you with the police, a court or arrest. Real officers never do that by message or video call.',
    'remote-control':
      'This message asks you to install an app or share your screen, which can let a stranger control your phone.',
    'otp-request':
      'This message asks for your OTP, PIN or card details. No real bank or company asks for them by message.',
    'power-threat': 'This message threatens to cut off your electricity, gas or water.',
    'kyc-demand': 'This message pushes you to update your KYC, PAN or Aadhaar.',
    'account-threat': 'This message says that something is wrong with your account, card or SIM.',
    'fine-threat': 'This message pushes you to pay a fine, challan or toll.',
    'parcel-fee': 'This message says that a parcel is waiting for your payment or your details.',
    'refund-lure': 'This message says that a refund or other money is waiting for you.',
    'prize-lure': 'This message says that a prize or a reward is waiting for you.',
    'investment-lure': 'This message promises big or guaranteed profits.',
    'job-lure': 'This message offers easy money for simple work.',
    'loan-lure': 'This message offers a loan with no checks, or asks for a fee before a loan.',
    'relative-in-need': 'This message says that it is from a relative or friend on a new number.',
    'scam-wording': 'This message is worded like scams that people have reported.',
  },
  reasons: {
    'message-tactic':
      'Scams often do this, so we cannot call it safe, wherever its link goes. Do not call, pay or share anything because of it. To confirm, use an app or number you already trust.',
    'link-not-brands':
      'It uses the name %{brand}, but its link is not one of their known addresses. Do not open it. Go to %{realAddress} yourself instead.',
    'lure-to-chat':
      'Its link opens a private chat or group. Scammers use these to win your trust and then ask for money. Do not join, reply or pay.',
    'personal-number':
      'It gives a mobile number or personal email to contact, as scams often do. Do not call, reply or pay.',
    'unfamiliar-destination':
      'Its link goes to a site we do not know, as scam links often do. Do not open it, pay or enter anything.',
    'doubtful-wording':
      'We found nothing wrong with %{site} itself, but we cannot tell who sent this message or whether it is genuine. Open the link only if you know the sender, and do not pay or enter details there.',
    'device-link':
      'This code links another device to your account on an app such as WhatsApp, Telegram or Signal. Whoever has that device can read your chats and send messages as you. Scan it only from your own computer’s screen. If you already scanned it, open “Linked devices” in that app and remove the device.',
    'call-forwarding':
      'Dialling this code forwards your calls to another number, including OTP calls. Do not dial it. If you already did, dial ##002# (on Jio, *413) to stop it.',
    'pay-to-receive':
      'This message promises you money, but its payment link takes money out of your account. You never scan a code or enter your PIN to receive money.',
    'app-file':
      'A file that ends in .apk, .ipa or .mobileconfig is an app, not a photo or a document. An app sent in a message can read your OTPs and empty your account. Delete it without opening it.',
    'asks-payment':
      'This message also has a payment link, which takes money out of your account. We cannot tell who is behind it. Pay only if you know them and expected it.',
    'unclear-link':
      'This link seems to be broken in two or run into other text, so we cannot be sure where it goes. Copy the whole link by itself and check again.',
    'other-link-doubtful':
      'We found nothing wrong with %{site}, but it came with another link that we are not sure of. Check that one before you open either.',
  },
  warningTitles: {
    'scam-message': 'This looks like a scam',
    payment: 'This takes money from your account',
    'broken-payment': 'This payment code is damaged',
    autopay: 'This sets up AutoPay from your account',
    'device-link': 'This can let someone take over your account',
    'call-forwarding': 'This can send your calls to someone else',
    'app-file': 'This file is an app. Do not open it',
  },
  warnings: {
    'scam-message': 'This is a common scam trick.',
    'scam-advice':
      'If you are worried, confirm through an app or number you already trust. Never share your OTP or PIN. If you have lost money, call 1930 now.',
    payment: 'This is a payment: money leaves your account.',
    'payment-amount': 'This is a payment: %{rupees} leaves your account.',
    payee: 'The money goes to %{payee}.',
    'payment-advice': 'You never scan a code or enter your PIN to receive money.',
    'broken-payment':
      'This is a payment code, but it is damaged or has been changed, so we cannot tell who would get your money. Do not pay with it.',
    autopay: 'This is AutoPay: it lets someone take money from your account without asking again.',
    'autopay-amount': 'They can take up to %{rupees} each time.',
    'autopay-onetime': 'The money is taken once, at a later time.',
    'autopay-daily': 'It repeats every day.',
    'autopay-weekly': 'It repeats every week.',
    'autopay-fortnightly': 'It repeats every two weeks.',
    'autopay-monthly': 'It repeats every month.',
    'autopay-bimonthly': 'It repeats every two months.',
    'autopay-quarterly': 'It repeats every three months.',
    'autopay-halfyearly': 'It repeats every six months.',
    'autopay-yearly': 'It repeats every year.',
    'autopay-anytime': 'They can take it at any time.',
    'autopay-until': 'It lasts until %{until}.',
    'autopay-endless': 'It shows no end date.',
    'autopay-advice':
      'Approve it only for a service that you chose yourself. You can cancel it under AutoPay in your UPI app.',
  },
  signals: {
    'police-threat': 'Threatens arrest',
    'remote-control': 'Asks to control your phone',
    'otp-request': 'Asks for an OTP or PIN',
    'power-threat': 'Threatens to cut your supply',
    'kyc-demand': 'Pushes you to update KYC',
    'account-threat': 'Claims an account problem',
    'fine-threat': 'Demands a fine',
    'parcel-fee': 'Says a parcel is held',
    'refund-lure': 'Promises a refund',
    'prize-lure': 'Promises a prize',
    'investment-lure': 'Promises big profits',
    'job-lure': 'Offers easy earnings',
    'loan-lure': 'Offers an easy loan',
    'relative-in-need': 'Poses as someone you know',
    'scam-wording': 'Worded like a scam',
    'link-not-brands': 'Not the company’s known link',
    'lure-to-chat': 'Leads to a private chat',
    'personal-number': 'Gives a personal contact',
    'unfamiliar-destination': 'Leads to an unknown site',
    'doubtful-wording': 'Message may not be genuine',
    'device-link': 'Links another device',
    'call-forwarding': 'Forwards your calls',
    'pay-to-receive': 'Promises money but takes it',
    'app-file': 'Comes with an app file',
    'asks-payment': 'Has a payment link',
    'unclear-link': 'Link may be incomplete',
    'other-link-doubtful': 'Another link is suspicious',
  },
};
