import { formatRupees } from '@/i18n/numbers';

const HANDOFF_ICONS = { tel: 'phone', sms: 'message-square', mailto: 'mail', upi: 'send' };

const paragraphs = (...texts) => texts.filter(Boolean).join('\n\n');

/** It names the UPI id, which is where the money goes, and not the name that the link claims. */
export function handoffTitle({ kind, to, amount }, t) {
  if (kind !== 'upi') return t(`browser.handoff.${kind}`, { to });
  if (!amount) return t('browser.handoff.upiAnyAmount', { to });
  return t('browser.handoff.upi', { to, amount: formatRupees(amount) });
}

const WORDINGS = {
  handoff: ({ handoff, handoff: { kind, note } }, t) => ({
    icon: HANDOFF_ICONS[kind],
    tone: kind === 'upi' ? 'danger' : 'neutral',
    title: handoffTitle(handoff, t),
    body: paragraphs(
      t(`browser.handoff.${kind}Body`),
      note && t(`browser.handoff.${kind}Note`, { note }),
    ),
    cancelLabel: t('browser.cancel'),
    confirmLabel: t('browser.handoff.open'),
  }),

  unlock: ({ place }, t) => ({
    icon: 'unlock',
    title: t('browser.lookOnly.confirmTitle'),
    body: t('browser.lookOnly.confirmBody', { site: place.name }),
    cancelLabel: t('browser.lookOnly.stay'),
    confirmLabel: t('browser.lookOnly.confirm'),
  }),

  field: ({ field, site, isRisky }, t) => ({
    icon: 'key',
    tone: isRisky || field === 'upiPin' ? 'danger' : 'neutral',
    title: t(`browser.field.title.${field}`),
    body: paragraphs(
      isRisky && t('browser.field.risky', { site }),
      field === 'upiPin' && t('browser.field.upiPin'),
      !isRisky && field !== 'upiPin' && t('browser.field.unfamiliar', { site }),
    ),
    cancelLabel: t('browser.field.leave'),
    confirmLabel: t('browser.field.stay'),
  }),

  impostor: ({ brand, site, real }, t) => ({
    icon: 'alert-triangle',
    title: t('browser.banner.impostor', { brand }),
    body: t('browser.impostor.body', { brand, site, real }),
    cancelLabel: t('browser.impostor.real', { real }),
    confirmLabel: t('browser.impostor.stay'),
  }),
};

/** A prompt of the policy's, in ConfirmDialog's terms. */
export const wordingFor = (prompt, t) => WORDINGS[prompt.kind](prompt, t);
