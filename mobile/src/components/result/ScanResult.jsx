import { RecoveryOffer } from '@/components/recovery/Recovery';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useResultActions } from '@/features/checks/hooks/useResultActions';
import { useVerdictHaptics } from '@/features/checks/hooks/useVerdictHaptics';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { mayHaveCheated } from '@/features/checks/scan-text';

import { Details } from './Details';
import { OtherLinks } from './OtherLinks';
import { Outcome } from './Outcome';
import { Signals } from './Signals';
import { Tools } from './Tools';

export function ScanResult({ scan, isInSheet = false }) {
  const { question, ...actions } = useResultActions(scan, { isInSheet });
  useVerdictHaptics(scan);
  return (
    <>
      <Outcome scan={scan} actions={actions} />
      {mayHaveCheated(scan) && <RecoveryOffer actions={RECOVERY_ACTIONS} />}
      <OtherLinks links={scan.otherLinks} onCheck={actions.checkOther} />
      <Signals scan={scan} />
      <Details scan={scan} />
      <Tools scan={scan} actions={actions} />
      <ConfirmDialog question={question} />
    </>
  );
}
