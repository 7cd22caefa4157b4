import { useCallback, useState } from 'react';

/**
 * `ask({ title, body, confirmLabel, cancelLabel, icon, tone })` gives a promise of the answer.
 * The screen draws `<ConfirmDialog question={question} />`.
 */
export function useConfirmation() {
  const [question, setQuestion] = useState(null);

  const ask = useCallback(
    (wording) =>
      new Promise((resolve) => {
        const answer = (isConfirmed) => {
          setQuestion(null);
          resolve(isConfirmed);
        };
        setQuestion({ ...wording, answer });
      }),
    [],
  );

  return { ask, question };
}
