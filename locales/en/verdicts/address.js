export default {
  reasons: {
    'official-site': '%{site} is a real address of %{brand}. You can open it.',
    'registered-bank':
      'Only banks and finance companies can get an address like %{site}. You can open it.',
    'government-site': 'Only government bodies can get an address like %{site}. You can open it.',
    'well-known-site':
      '%{site} is a widely used website. You can open it, but never share your OTP or PIN.',
    'nothing-suspicious':
      'We found no sign of a scam in this link to %{site}. You can open it, but never share your OTP or PIN.',
    unclear:
      'We cannot tell whether %{site} is genuine. If you did not expect this link, do not open it. Do not enter passwords, OTPs or card details there.',
    'hidden-destination':
      'This is a short link from %{site}, and it hides where it leads. Open it only if you trust the sender, and do not enter passwords, OTPs or card details.',
    'shared-host':
      'Anyone can put up a page, form or file on this service (%{site}), so we cannot tell who made this one. Do not pay or enter passwords, OTPs or card details unless you know who did.',
    'brand-mention':
      'This link to %{site} uses a name like %{brand}, but it is not one of their known addresses. To be safe, use their app or go to %{realAddress} yourself.',
    'lure-words':
      'The name %{site} has words that scams often use, such as KYC, prizes or free offers. We could not confirm who runs it. Do not pay or enter any details there.',
    'ip-address':
      'This link goes to a number (%{site}) instead of a website name. Real banks and shops do not do that. Do not enter any details there.',
    'private-address':
      '%{site} is an address inside your own Wi-Fi or office network, so we cannot check it. Open it only if you know the device, such as your router.',
    'app-download':
      'This link downloads an app from %{site}, outside the app store. Such an app can read your messages and OTPs. Install apps only from the Play Store or App Store.',
    'program-download':
      'This link downloads a computer program from %{site}. A program can do anything once you run it. Download it only if you know and trust the site.',
    'text-before-host':
      'This link has extra text before an @ sign, which can hide where it goes. It really opens %{site}. Open it only if that is the site you expected.',
    'forwards-elsewhere':
      'This link may send you to another site, %{site}, and we cannot tell whether that one is genuine. Do not enter passwords, OTPs or card details there.',
    'scam-pattern':
      'This link to %{site} looks like the links used in known scams. Do not open it. If you already entered a password or bank details, change the password and call your bank.',
    lookalike:
      '%{site} is spelt to look like %{brand}, but their real address is %{realAddress}. This is a common trick to steal passwords and money. Do not open it.',
    'borrowed-name':
      'This link uses the name of %{brand} but goes to %{site}. Their real address is %{realAddress}. Do not open it or enter any details.',
    'brand-before-host':
      'This link starts with the name of %{brand} but really opens %{site}. Their real address is %{realAddress}. Do not open it.',
    'site-before-host':
      'The start of this link is a disguise: it really opens %{site}. Scams use this trick to look trustworthy. Do not open it.',
    'risky-ip-address':
      'This link goes to a number (%{site}) instead of a website name, and looks like the links used in known scams. Do not open it.',
    'disguised-file':
      'This link downloads an app or program from %{site} that is named to look like something you trust. Such files can steal OTPs and money. Do not open or install it.',
    'risky-download':
      'This link downloads an app or program from %{site}, and looks like the links used in known scams. Do not open or install it.',
    'fake-official-ending':
      '%{site} is made to look like a government or bank address, but it does not really end in .gov.in or .bank.in. Do not trust it, pay or share any details.',
    'disguised-letters':
      '%{site} uses letters from another alphabet that look like English ones. This trick makes a fake address look real. Do not trust it, pay or share any details.',
    'social-post':
      'This link goes to %{site}. Anyone can post there, and we did not check who posted this or what it says. You can open it, but never pay or share an OTP because a post asks you to.',
    'brand-handle':
      'This account on %{site} uses the name of %{brand}, but anyone can take such a name. Fake helplines work this way. Do not call its numbers or share details; get help in their app or at %{realAddress}.',
    'opens-chat':
      'This link (%{site}) opens a chat with a number, an account or a group. We cannot tell who is behind it. Do not pay or share an OTP there unless you know them.',
    'unconfirmed-owner':
      'Real businesses have used %{site} in their messages, but we could not confirm who owns it. To pay or sign in, use the company’s own app or website.',
    'no-such-ending':
      'We know of no website whose name ends the way %{site} does. The link may be mistyped or cut off. Check the whole link again, or ask the sender for it.',
  },
  closings: {
    address: 'Only the address was checked, not the page.',
  },
  signals: {
    'official-site': 'Official address',
    'closed-registry': 'Bank or government address',
    'well-known-site': 'Well-known site',
    'scam-pattern': 'Looks like known scams',
    'lookalike-domain': 'Lookalike domain',
    'borrowed-brand-name': 'Uses a brand’s name',
    'lure-words': 'Words common in scams',
    'fake-official-ending': 'Fake government or bank ending',
    'disguised-letters': 'Disguised letters',
    'text-before-host': 'Real site hidden after @',
    'ip-address-host': 'Number instead of a name',
    'private-address': 'Private network address',
    'many-subdomains': 'Many subdomains',
    'credential-path': 'Sign-in or verification link',
    'shortened-link': 'Shortened link',
    'no-tls': 'Not encrypted (http)',
    'shared-host': 'Anyone can publish here',
    'app-download': 'Downloads an app',
    'program-download': 'Downloads a program',
    'disguised-file': 'Disguised app or program',
    'wrapped-link': 'Link inside another link',
    'forwards-elsewhere': 'May forward to another site',
    'opens-chat': 'Opens a chat',
    'unconfirmed-owner': 'Owner not confirmed',
    'no-such-ending': 'Not a real website ending',
  },
};
