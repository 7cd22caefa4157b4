export default {
  reasons: {
    'on-blocklist':
      'This link leads to an address on %{site} that is on our list of known scams and harmful sites. Do not open it. If you already entered bank details there, call your bank now.',
    'near-blocklist':
      'Another page on %{site} is on our list of known scams and harmful sites. This page is not listed, but the site may be hacked or run by scammers. Do not enter passwords or pay there.',
    'risky-hop':
      'On its way, this link passes through %{site}, which looks like a scam. Such a site can show us a harmless page and send you to a different one. Do not open the link.',
    'sends-app':
      'This link downloads an app from %{site} instead of opening a page. An app from a link can read your messages and OTPs. Do not install it; get apps only from your phone’s app store.',
    'sends-program':
      'This link downloads a program from %{site} instead of opening a page. We did not check what the program does, and it could harm your device. Do not open it unless you asked for it and trust the site.',
    'new-domain':
      'The name %{site} was registered less than %{days} days ago. Scam sites are often this new, though genuine ones can be too. Do not enter passwords or pay there.',
    'bad-certificate':
      'The security certificate of %{site} is not valid, so we could not confirm who runs it or see the page. Do not enter passwords or pay there, and do not skip your browser’s warning.',
    'redirect-loop':
      'Redirect loop: this link keeps going round in circles, so we could not see where it ends. Ask the sender for the direct link.',
    'too-many-redirects':
      'This link redirects more than five times, so we stopped before the end. That can be a way to hide a scam. Ask the sender for the direct link.',
    'opens-payment':
      'This link opens a UPI payment instead of a page. If you approve it, money leaves your account. You never need your PIN to receive money. Continue only if you want to pay and know who gets the money.',
    'opens-app':
      'This link on %{site} tries to open another app instead of a page. We cannot see what happens there. Continue only if you expected this and trust the sender.',
    'unfamiliar-redirect':
      'This link starts at %{site}, which we do not know, and then sent us to %{destination}. It could send you somewhere else. Check the address that opens before you enter anything.',
    'single-use':
      'This link on %{site} looks like one that works only once, such as a sign-in or reset link, so we did not open it and could not see the page. Use it only if you asked for it yourself.',
    'not-public':
      'We could not find %{site} on the public internet, so we could not see the page. It may be mistyped, taken down or private. Check the address with the sender.',
    'unusual-port':
      'This link reaches %{site} in a way that ordinary sites do not (an unusual port), so we did not open it and could not see the page. Do not enter passwords or pay there.',
    'too-large':
      'What %{site} sent was too large for us to read to the end, so we could not check all of it. Do not enter passwords or pay there unless you know the site.',
    unreachable:
      'The site %{site} did not show us the page. It may be down, slow or hiding from checks. Try again later, and do not enter passwords or pay there until then.',
    busy: 'We are checking too many links right now, so we did not open %{site} and could not see the page. Wait a minute and check it again before you open it.',
    'hidden-redirect':
      '%{site} sends visitors to another address, and we could not see which. Check the address that opens before you pay or enter anything.',
    'page-withheld':
      '%{site} showed us an empty page, or one that appears only in a person’s browser, so we could not see what you would see. Do not enter passwords or pay there unless you know the site.',
    'leads-to-scam':
      'The page on %{site} shows a page from %{destination}, or can send you there, and that address looks like a scam. Do not open this link.',
  },
  signals: {
    'on-blocklist': 'Known scam or harmful address',
    'near-blocklist': 'Site has a known harmful page',
    'risky-hop': 'Passes through a risky site',
    'new-domain': 'New domain',
    'bad-certificate': 'Invalid security certificate',
    'redirect-loop': 'Redirect loop',
    'too-many-redirects': 'Too many redirects',
    'opens-payment': 'Opens a payment',
    'opens-app': 'Opens another app',
    'unfamiliar-redirect': 'Unknown site redirects elsewhere',
    'single-use': 'One-time link, not opened',
    'page-not-seen': 'Page could not be checked',
    'leads-to-scam': 'Shows or leads to a risky site',
  },
};
