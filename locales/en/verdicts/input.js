export default {
  errors: {
    'not-web-link': 'Only web links can be checked',
    'invalid-link': 'This does not look like a link. Enter one like example.com',
    'no-link':
      'There is no link here to check. It could still be a scam, so do not pay or share an OTP because of it',
    'invalid-email': 'Enter one email address, like name@example.com',
    'too-long':
      'This is too long to check. A link can have up to 2,048 characters, and a message 20,000',
  },
};
