/** Known only online. Firms do send from names that take no replies, so this is not Risky. */
export function takesNoMail({ takesMail, site }) {
  if (takesMail !== false) return null;
  return { signal: 'takes-no-mail', floor: site.isFamiliar ? 35 : 60, unknown: 'takes-no-mail' };
}
