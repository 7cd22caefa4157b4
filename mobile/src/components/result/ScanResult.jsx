import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useResultActions } from '@/features/checks/hooks/useResultActions';
import { useVerdictHaptics } from '@/features/checks/hooks/useVerdictHaptics';

import { Details } from './Details';
import { NextSteps } from './NextSteps';
import { NoVerdictCard } from './NoVerdictCard';
import { Signals } from './Signals';
import { Tools } from './Tools';
import { VerdictCard } from './VerdictCard';

export function ScanResult({ scan }) {
  const { question, ...actions } = useResultActions(scan);
  useVerdictHaptics(scan);
  return (
    <>
      {scan.verdict ? <VerdictCard scan={scan} /> : <NoVerdictCard scan={scan} />}
      <NextSteps scan={scan} actions={actions} />
      <Signals scan={scan} />
      <Details scan={scan} />
      <Tools scan={scan} actions={actions} />
      <ConfirmDialog question={question} />
    </>
  );
}
