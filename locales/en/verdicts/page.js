export default {
  reasons: {
    'brand-password-form':
      'This page uses the name %{brand} and asks for a password or PIN, but it is on %{site}, which is not one of their known sites. What you type could be stolen. Do not enter anything. Go to %{realAddress} yourself instead.',
    'brand-card-form':
      'This page uses the name %{brand} and asks for card details, but it is on %{site}, which is not one of their known sites. Your money could be stolen. Do not enter anything. Go to %{realAddress} yourself instead.',
    'form-posts-elsewhere':
      'This page on %{site} asks for a password or card details and sends them to another place, %{destination}. Fake pages collect details this way. Do not enter anything there.',
    'brand-otp-form':
      'This page uses the name %{brand} and asks for an OTP, but it is on %{site}, which is not one of their known sites. Scammers could misuse what you type. Do not enter anything. Go to %{realAddress} yourself instead.',
    'brand-account-form':
      'This page uses the name %{brand} and asks for your account number, but it is on %{site}, which is not one of their known sites. Scammers could misuse what you type. Do not enter anything. Go to %{realAddress} yourself instead.',
    'brand-identity-form':
      'This page uses the name %{brand} and asks for your Aadhaar number or PAN, but it is on %{site}, which is not one of their known sites. Scammers could misuse what you type. Do not enter anything. Go to %{realAddress} yourself instead.',
    'brand-phrase-form':
      'This page uses the name %{brand} and asks for your wallet’s recovery phrase, but it is on %{site}, which is not one of their known sites. Scammers could misuse what you type. Do not enter anything. Go to %{realAddress} yourself instead.',
    'brand-app-offer':
      'This page offers an app in the name of %{brand}, but it is on %{site}, which is not one of their known sites. Fake apps can read your messages and empty your account. Do not install it. Get apps only from your phone’s app store.',
    'poses-as-brand':
      'This page claims to be %{brand}, but it is on %{site}, which is not one of their known sites. It may be a copy. Do not enter anything. Go to %{realAddress} yourself instead.',
    'sends-to-chat-bot':
      'This page on %{site} sends what you type to someone’s Telegram or Discord chat. No real bank or company does that. Do not enter anything there.',
    'sends-to-risky-site':
      'This page on %{site} asks for private details and sends data to another site that looks like a scam. Do not enter anything there.',
    'asks-bank-pin':
      'This page on %{site} asks for your UPI or ATM PIN. Whoever has it can take your money, and no shop, refund or prize needs it. Do not enter it.',
    'asks-recovery-phrase':
      'This page on %{site} asks for a wallet’s recovery phrase or private key. Whoever has it can empty the wallet. Never type it into a web page.',
    'fake-virus-alert':
      'This page on %{site} says that your device is in danger and gives a number to call. A web page cannot know that, and the people who answer are after your money. Do not call; just close it.',
    'page-scan-to-receive':
      'This page on %{site} tells you to scan a code to receive money. Scanning a payment code takes money out of your account; it never puts money in. Do not scan it or enter your PIN.',
    'fake-captcha':
      'This page on %{site} pretends to check that you are human, and copies a hidden command for you to paste. Pasting it could let a stranger into your device. Do not paste anything. Close the page.',
    'drawn-address-bar':
      'This page shows a fake address bar to look like another site, and asks for private details. It is really on %{site}. Do not enter anything there.',
    'traps-back':
      'This page on %{site} tries to stop you from going back. Scam pages do this to keep you there. Do not act on what it says; close it.',
    'doubtful-page':
      'The page on %{site} has some things in common with scam pages, though not enough for us to be sure. Do not enter passwords or pay there unless you know the site.',
    'disguised-words':
      'This page on %{site} spells its words with lookalike letters, as scams do to slip past checks. Do not enter anything there.',
    'wallet-bait':
      'This page on %{site} is about crypto wallets, and looks like the pages that empty them. Do not connect a wallet or type its recovery phrase there.',
    'file-bait':
      'This page on %{site} promises a document or file, and looks like the pages that use one to steal email passwords. Do not sign in or download anything there.',
    'prize-bait':
      'This page on %{site} promises a prize, reward or refund, and looks like known scam pages. Do not pay, or give any details, to claim it.',
    'pressing-page':
      'This page on %{site} says that your account has a problem or must be verified, and looks like known scam pages. Do not enter anything. If you are worried, open the company’s own app or site.',
    'kit-form':
      'This page on %{site} asks for a password or other private details, and looks like the fake pages that steal them. Do not enter anything there.',
    'scam-page':
      'The page on %{site} and its address together look like known scams. Do not pay or enter any details there.',
    'page-clear':
      'We checked the address and opened the link on %{site}, and found no sign of a scam. No check catches everything, so never share an OTP or PIN because a message asks for it.',
  },
  signals: {
    'brand-password-form': 'Asks for a password in a brand’s name',
    'brand-card-form': 'Asks for card details in a brand’s name',
    'form-posts-elsewhere': 'Sends your details elsewhere',
    'brand-otp-form': 'Asks for an OTP in a brand’s name',
    'brand-account-form': 'Asks for an account number in a brand’s name',
    'brand-identity-form': 'Asks for Aadhaar or PAN in a brand’s name',
    'brand-phrase-form': 'Asks for a recovery phrase in a brand’s name',
    'brand-app-offer': 'Offers an app in a brand’s name',
    'poses-as-brand': 'Claims to be a known brand',
    'sends-to-chat-bot': 'Sends what you type to a chat',
    'sends-to-risky-site': 'Sends details to a risky site',
    'asks-bank-pin': 'Asks for a UPI or ATM PIN',
    'asks-recovery-phrase': 'Asks for a recovery phrase',
    'fake-virus-alert': 'Fake virus alert',
    'page-scan-to-receive': 'Says “scan to receive money”',
    'fake-captcha': 'Fake “I am not a robot” check',
    'drawn-address-bar': 'Fake address bar',
    'traps-back': 'Stops you from going back',
    'doubtful-page': 'The page looks suspicious',
    'disguised-words': 'Uses lookalike letters on the page',
    'wallet-bait': 'Looks like a crypto wallet scam',
    'file-bait': 'Uses a document as bait',
    'prize-bait': 'Uses a prize as bait',
    'pressing-page': 'Pressures you about your account',
    'kit-form': 'Asks for details like a fake page',
    'scam-page': 'The page looks like known scams',
    'ordinary-page': 'The page looks ordinary',
  },
};
