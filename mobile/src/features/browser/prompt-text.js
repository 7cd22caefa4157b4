import { formatRupees } from '@/i18n/numbers';

const HANDOFF_ICONS = {
  tel: 'phone',
  sms: 'message-square',
  mailto: 'mail',
  upi: 'send',
  chat: 'message-circle',
  map: 'map-pin',
  store: 'shopping-bag',
  app: 'external-link',
};

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');

function paymentKey({ amount, isAutopay }) {
  if (isAutopay) return amount ? 'autopay' : 'autopayAnyAmount';
  return amount ? 'upi' : 'upiAnyAmount';
}

/** It names the UPI id, which is where the money goes, and not the name that the link claims. */
export function handoffTitle(handoff, t) {
  const { kind, to, app, amount } = handoff;
  if (kind !== 'upi') return t(`browser.handoff.${to ? kind : `${kind}Anyone`}`, { to, app });
  return t(`browser.handoff.${paymentKey(handoff)}`, {
    to,
    amount: amount && formatRupees(amount),
  });
}

const WORDINGS = {
  handoff: ({ handoff, handoff: { kind, note }, isTrusted }, t) => ({
    icon: HANDOFF_ICONS[kind],
    tone: kind === 'upi' && !isTrusted ? 'danger' : 'neutral',
    title: handoffTitle(handoff, t),
    body: paragraphs(
      !isTrusted && t('browser.unproven.title'),
      t(`browser.handoff.${kind}Body`),
      note && t(`browser.handoff.${kind === 'chat' ? 'sms' : kind}Note`, { note }),
    ),
    cancelLabel: t('browser.cancel'),
    confirmLabel: t('browser.handoff.open'),
  }),

  unlock: ({ place, isRisky }, t) => ({
    icon: 'unlock',
    title: t(isRisky ? 'browser.lookOnly.confirmTitle' : 'browser.lookOnly.confirmLedHere'),
    body: t('browser.lookOnly.confirmBody', { site: place.name }),
    cancelLabel: t('browser.lookOnly.stay'),
    confirmLabel: t('browser.lookOnly.confirm'),
  }),

  field({ field, site, isRisky }, t) {
    const isNeverShared = field === 'upiPin' || field === 'recoveryPhrase';
    return {
      icon: 'key',
      tone: isRisky || isNeverShared ? 'danger' : 'neutral',
      title: t(`browser.field.title.${field}`),
      body: paragraphs(
        isRisky && t('browser.field.risky', { site }),
        isNeverShared && t(`browser.field.${field}`),
        !isRisky && !isNeverShared && t('browser.field.unfamiliar', { site }),
      ),
      cancelLabel: t('browser.field.leave'),
      confirmLabel: t('browser.field.stay'),
    };
  },

  // The title is ours and the body is the page's, so that its words are never taken for the app's.
  dialog: ({ question: { kind }, site, words }, t) => ({
    icon: 'message-square',
    tone: 'neutral',
    title: t('browser.dialog.title', { site }),
    body: words,
    cancelLabel: t(kind === 'alert' ? 'browser.dialog.ok' : 'browser.cancel'),
    confirmLabel: kind === 'alert' ? null : t('browser.dialog.ok'),
  }),
};

/** A prompt of the policy's, in ConfirmDialog's terms. */
export const wordingFor = (prompt, t) => WORDINGS[prompt.kind](prompt, t);

/** Asked before a page that is neither trusted nor Risky goes to the system browser. */
export const leavingQuestion = (t) => ({
  icon: 'alert-triangle',
  tone: 'warning',
  title: t('browser.unproven.title'),
  body: t('leaving.uncheckedBody'),
  cancelLabel: t('leaving.stay'),
  confirmLabel: t('leaving.openAnyway'),
});

export const secondLinkQuestion = (t) => ({
  icon: 'link',
  tone: 'neutral',
  title: t('browser.secondLink.title'),
  body: t('browser.secondLink.body'),
  cancelLabel: t('browser.secondLink.stay'),
  confirmLabel: t('browser.secondLink.open'),
});
