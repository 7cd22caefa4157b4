// What scam pages say. Each pattern is matched against lower-case text.
export default {
  // These cues are tried only on text that has such letters.
  letters: /[a-z]/,
  // Words that a sign-in page puts round its owner's name. "With" and "using" are left out on
  // purpose: "Sign in with Google" claims to be nobody.
  stockWords: `sign log on up to into or and of for a an welcome home homepage page index personal
    retail corporate business internet ltd limited inc corp corporation llc pvt plc co company
    please continue enter details required information site website form step email e filing
    untitled document documents loading docs drive file files webmail mailbox screen wait
    extension browser chrome desktop live suite start us usa uk en io`,
  // Brands' keywords, by how the language writes them.
  spellings: {
    attmail: /\bat ?& ?t\b/,
    btinternet: /^bt\b/,
    hmrc: /hm revenue (?:&|and) customs/,
    facebook: /\bmeta (?:for business|business|platforms|corporation)\b/,
    incometaxdepartment: /income tax (?:portal|department|e-?filing)/,
  },
  lures: {
    threat:
      /(?:account|card|kyc|sim|mailbox|access|wallet|connection|service)s? (?:\w+ ){0,4}(?:blocked|suspended|locked|limited|disabled|deactivated|expired|closed|terminated|disconnected|restricted)|(?:unusual|irregular|suspicious) (?:sign.in )?activity/,
    verify:
      /(?:verify|confirm|validate|update|restore|re-?activate|upgrade|unlock) (?:your |my )?(?:\w+ )?(?:account|identity|kyc|information|details|billing|wallet|mailbox|pan\b|aadhaa?r)|kyc (?:update|verification|pending)|(?:account|e-?mail) (?:verification|validation|upgrade)/,
    prize:
      /you(?:'ve| have)? (?:won|been selected)|(?:claim|redeem|collect) (?:your |now|free )?(?:\w+ )?(?:prize|reward|refund|gift|cashback|bonus|points|airdrop|tokens?)|lucky (?:draw|winner|spin)|congratulations/,
    sharedFile:
      /(?:to|and) (?:view|access|download|read|open) (?:the |your |this )?(?:\w+ ){0,2}(?:document|file|attachment|invoice|voicemail|fax)|(?:select|choose|with) your e-?mail provider|shared (?:a )?(?:document|file)/,
    wallet:
      /connect (?:your |a )?wallet|(?:recovery|seed|secret) phrase|(?:crypto|hardware|web3) wallet|wallet ?connect/,
    virus:
      /(?:computer|pc|phone|device|system|windows|iphone|mac) (?:\w+ ){0,4}(?:infected|blocked|locked|compromised|hacked)|(?:virus|trojan|spyware|malware)(?:es)? (?:\w+ ){0,2}(?:detected|found|alert)|security (?:alert|warning)/,
    callNow: /\b(?:call|contact|dial|helpline|toll.free)\b/,
    scanToReceive:
      /scan\b[^.!?]{0,50}\b(?:receive|get|claim|collect)\b[^.!?]{0,25}(?:₹|\brs\b|\binr\b|money|payment|cashback|refund|amount|prize)|(?:receive|claim|collect)\b[^.!?]{0,25}(?:₹|\brs\b|money|cashback|refund|prize)[^!?]{0,30}\bscan\b/,
    humanCheck:
      /not a robot|(?:you are|you're) (?:a )?human|captcha|human verification|verification steps/,
    pasteAndRun:
      /\bwin(?:dows)?(?: key| button)?[^a-z]{0,6}r\b|\b(?:ctrl|cmd|command) ?\+ ?v\b|open (?:the )?(?:terminal|powershell|run)/,
    installApp:
      /(?:install|download|update)\b.{0,25}\b(?:app|apk|application)\b|^install(?: now)?$/,
    // A shop that sells these names the brand without being it.
    wares: /gift ?(?:card|voucher)|voucher|coupon|recharge|top.?up/,
    kyc: /\b(?:e|re)?-?kyc\b/,
    giveaway: /\b(?:free|win|won|claim|lucky|giveaway|congratulations)\b/,
    // A page that warns of a trick quotes its words.
    caution: /\b(?:scams?|scammers?|fraudsters?|never (?:scan|call|share))\b/,
  },
};
