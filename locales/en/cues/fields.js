// How a field's name or label says what it asks for. Each is matched against lower-case words.
// In India a "PIN code" is the postal code.
export default {
  upiPin: /\b(?:upi|bhim) ?m?pin\b/,
  atmPin: /\b(?:atm|credit|debit|cc) ?(?:card )?pin\b(?! ?code)/,
  recoveryPhrase:
    /(?:recovery|seed|secret|backup|wallet) ?(?:phrase|words)|mnemonic|private ?key|keystore|\b(?:12|24) words?\b|(?:^|\| )word #? ?(?:[4-9]|[12]\d) ?(?:$|\|)/,
  otp: /\bo ?t ?p\b|one ?time (?:code|pass|pin)|(?:verification|sms|authentication|authenticator) ?code|\b2 ?fa\b|(?:[468]|four|six) digit (?:security )?code|code (?:we )?(?:sent|received)/,
  aadhaar: /\baa?dhaa?r/,
  pan: /\bpan ?(?:card|no\b|num|id\b|detail)|(?:^|\| |your |enter |txt |user )pan ?(?:$|[|(/]|or\b|here)|permanent account|\babcde ?1234 ?f\b/,
  card: /\bcc ?(?:num|no\b|csc|exp)|(?<!gift |loyalty |library |ration |membership |rewards |id )\bcard ?(?:n[ou]|exp|detail|verif|security)|(?:credit|debit|atm) ?card|\bcv[vc] ?2?\b|(?:^|\| )(?:[\dx•]{4} ){3}[\dx•]{4} ?(?:$|\|)|\bmm ?\/ ?yy\b(?<!dd ?\/ ?mm ?\/ ?yy)/,
  account:
    /\b(?:bank|savings?) ?(?:account|acc?t?|a\/c) ?n[ou]|\b(?:account|acct?|a\/c) ?(?:no\b|num)|\biban\b|routing ?num/,
  // Kits on site builders misspell it to pass the builder's filter, and come in other languages.
  password:
    /pass ?(?:wor[dt]|code|phrase|wd)|mot (?:de )?passe|contrasena|\bsenha|wachtwoord|hasło|kata sandi|\bp[a@]?ss? ?(?:w|vv) ?[o0] ?rd|(?:^|\| )pass? ?(?:$|\|)|\b(?:pwd|psw|pswd)\b|\b(?:m|t|i|login|secret|transaction|your) ?pin\b(?! ?code)|digit pin\b(?! ?code)/,
  barePin: /\bpin\b(?! ?code)/,
  postalCode: /\b(?:pin|zip|post|postal) ?code\b/,
  forgotten: /forgot|reset|lost|recover|remind/,
  userName: /mail|user|login(?! pin| pass)|mobile|phone/,
  search: /\bsearch\b/,
  // These are a sign-in box or a puzzle, whatever else their label names.
  notSecret:
    /captcha|characters|(?:^|\| )(?:user ?name|e ?mail) or|or (?:e ?mail|user ?name) ?(?:$|\|)|password hint|name on (?:the |your )?(?:\w+ )?card|card ?holder/,
};
