export default {
  reasons: {
    'official-sender':
      '%{site} really belongs to %{brand}. Even so, never share your OTP, PIN or password by email.',
    'known-sender':
      '%{site} is a known name. Even so, never share your OTP, PIN or password by email.',
    'unfamiliar-sender':
      'We do not know %{site}, and found no brand that it imitates. If the email asks for money or details, first call the sender on a number you already have.',
    'free-mail':
      'Anyone can make an address at %{site}, so we cannot tell who owns this one. Banks and government offices do not write from such addresses. Trust it only if you know the person.',
    'disposable-mail':
      '%{site} gives out throwaway addresses that hide their owner. No real company uses one. Do not send money or details to it.',
    'takes-no-mail':
      '%{site} is not set up to receive email, so this address may be made up. Do not act on the message until you have checked with the sender another way.',
    'brand-mention-sender':
      'This address uses a name like %{brand}, but %{site} is not known to be theirs. Before you reply, ask them through their app or %{realAddress}.',
    'brand-on-free-mail':
      'This address uses the name of %{brand}, but anyone can make an address at %{site}. Their real website is %{realAddress}. Do not reply, pay or open its links.',
    'lookalike-sender':
      '%{site} is spelt to look like %{brand}, but their real address is %{realAddress}. Do not reply, pay or open its links.',
    'borrowed-name-sender':
      'This address uses the name of %{brand} but comes from %{site}. Their real website is %{realAddress}. Do not reply, pay or open its links.',
  },
  closings: {
    sender: 'Only the address was checked, and a sender’s address can be forged.',
  },
  signals: {
    'free-mail': 'Free email address',
    'brand-on-free-mail': 'Brand name on free email',
    'disposable-mail': 'Throwaway email address',
    'takes-no-mail': 'Cannot receive email',
  },
};
