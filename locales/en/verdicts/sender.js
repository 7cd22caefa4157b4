export default {
  reasons: {
    'official-sender':
      '%{site} really belongs to %{brand}. Even so, never share your OTP, PIN or password by email.',
    'known-sender':
      '%{site} is a known name. Even so, never share your OTP, PIN or password by email.',
    'unfamiliar-sender':
      'We do not know %{site}. If the email asks for money or details, first call the sender on a number you already have.',
    'free-mail':
      'Anyone can make an email address at %{site}, so we cannot tell who owns this one. Banks and government offices normally use their own addresses. Trust it only if you know the person.',
    'disposable-mail':
      '%{site} gives out temporary email addresses that hide their owner. Real companies do not use them. Do not send money or details.',
    'takes-no-mail':
      '%{site} is not set up to receive email, so this address may be fake. Contact the sender another way before you do what the email says.',
    'brand-mention-sender':
      'This address uses a name like %{brand}, but %{site} is not known to be theirs. Before you reply, ask them through their app or %{realAddress}.',
    'brand-on-free-mail':
      'This address uses the name of %{brand}, but anyone can make an address at %{site}. Their real website is %{realAddress}. Do not reply, pay or open its links.',
    'lookalike-sender':
      '%{site} is spelt to look like %{brand}, but their real address is %{realAddress}. Do not reply, pay or open its links.',
    'borrowed-name-sender':
      'This address uses the name of %{brand} but comes from %{site}. Their real website is %{realAddress}. Do not reply, pay or open its links.',
    'name-claims-brand':
      'The sender claims to be %{brand}, but %{site} is not one of their known addresses. Anyone can type any name. Do not reply, pay or open its links. Their real website is %{realAddress}.',
    'name-claims-authority':
      'The sender uses the name of the police, a court or a government office, but %{site} is not a government address. Real officers do not threaten people by email. Do not reply, pay or open its links.',
    'name-claims-address':
      'The sender’s name shows one email address, but the actual one is at %{site}. Scammers do this to fool you. Do not reply, pay or open its links.',
    'name-claims-service':
      'The sender claims to be your email service, a bank or a security team, but we do not know %{site} as one of these. Such emails are often used to steal passwords. Do not reply or open its links.',
    'name-mentions-brand':
      'The sender’s name mentions %{brand}, but %{site} is not known to be theirs. Before you reply, ask them through their app or %{realAddress}.',
  },
  closings: {
    sender: 'Only the address was checked, and it can be forged, so check the email’s links too.',
  },
  signals: {
    'free-mail': 'Free email address',
    'brand-on-free-mail': 'Brand name on free email',
    'disposable-mail': 'Temporary email address',
    'takes-no-mail': 'Cannot receive email',
    'name-claims-brand': 'Name claims to be a company',
    'name-claims-authority': 'Claims to be an authority',
    'name-claims-address': 'Name shows another address',
    'name-claims-service': 'Name claims to be a help desk',
    'name-mentions-brand': 'Name mentions a company',
  },
};
