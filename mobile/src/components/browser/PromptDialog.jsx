import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { wordingFor } from '@/features/browser/prompt-text';
import { useTranslate } from '@/i18n';

/** The policy's question, other than the full-screen warning. */
export function PromptDialog({ browser }) {
  const t = useTranslate();
  const { prompt, accept, decline, close, goToRealSite } = browser;
  const harmlessAnswer = { field: close, impostor: goToRealSite }[prompt.kind] ?? decline;
  const question = {
    ...wordingFor(prompt, t),
    answer: (isConfirmed) => (isConfirmed ? accept() : harmlessAnswer()),
    dismiss: decline,
  };
  return <ConfirmDialog question={question} />;
}
