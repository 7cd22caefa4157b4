export default {
  errors: {
    'not-web-link': 'Only web links can be checked',
    'invalid-link': 'This does not look like a link. Enter one like example.com',
    'no-link': 'No link was found in this',
    'invalid-email': 'Enter one email address, like name@example.com',
    'too-long':
      'This is too long to check. A link can have up to 2,048 characters, and a message 20,000',
  },
};
