export default {
  errors: {
    'not-web-link': 'सिर्फ़ वेब लिंक की जाँच हो सकती है',
    'invalid-link': 'यह लिंक नहीं लगता। example.com जैसा लिंक डालें',
    'no-link': 'इसमें कोई लिंक नहीं मिला',
    'invalid-email': 'एक ईमेल पता डालें, जैसे name@example.com',
    'too-long': 'यह जाँच के लिए बहुत लंबा है। लिंक में 2,048 और संदेश में 20,000 अक्षर तक हो सकते हैं',
  },
};
