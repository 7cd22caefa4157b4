export default {
  reasons: {
    'brand-password-form':
      'This page uses the name %{brand} and asks for a password or PIN, but it is on %{site}, which we do not know as theirs. What you type could be stolen. Enter nothing; go to %{realAddress} yourself instead.',
    'brand-card-form':
      'This page uses the name %{brand} and asks for card details, but it is on %{site}, which we do not know as theirs. Your money could be stolen. Enter nothing; go to %{realAddress} yourself instead.',
    'form-posts-elsewhere':
      'This page on %{site} asks for a password or card details and sends them to another place, %{destination}. Fake pages collect details this way. Do not enter anything there.',
    'page-clear':
      'We checked the address and opened the link on %{site}, and found no sign of a scam. No check catches everything, so never share an OTP or PIN because a message asks for it.',
  },
  signals: {
    'brand-password-form': 'Asks for a password in another’s name',
    'brand-card-form': 'Asks for card details in another’s name',
    'form-posts-elsewhere': 'Sends your details elsewhere',
  },
};
