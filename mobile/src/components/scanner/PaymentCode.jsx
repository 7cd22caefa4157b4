import { Fact } from '@/components/shared/Fact';
import { Notice } from '@/components/shared/Notice';
import { useTranslate } from '@/i18n';
import { formatRupees } from '@/i18n/numbers';

export function PaymentCode({ payment: { payee, name, amount, note } }) {
  const t = useTranslate();
  const rupees = amount && formatRupees(amount);
  const title = rupees ? t('scanner.upi.sendsAmount', { rupees }) : t('scanner.upi.sends');
  return (
    <>
      <Notice tone="warning" icon="alert-triangle" title={title}>
        {t('scanner.upi.advice')}
      </Notice>
      <Fact label={t('scanner.upi.payee')} value={payee} />
      <Fact label={t('scanner.upi.amount')} value={rupees} />
      <Fact label={t('scanner.upi.name')} value={name} numberOfLines={2} />
      <Fact label={t('scanner.upi.note')} value={note} numberOfLines={3} />
    </>
  );
}
