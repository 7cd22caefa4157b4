import { errorText } from '@engine';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { readClipboard } from '@/lib/clipboard';
import { resultRoute } from '@/lib/navigation';

import { startCheck } from '../checks.service';
import { examineText } from '../on-phone';

/** `warned` is what was examined, while its warning shows. */
export function useCheckForm() {
  const t = useTranslate();
  const language = useLanguage();
  // In the route, so that a sender's Result can lead to the Link tab.
  const kind = useLocalSearchParams().kind === 'email' ? 'email' : 'link';
  const [drafts, setDrafts] = useState({ link: '', email: '' });
  // `{ key }` for a text of the app's, or what the engine found in place of something to check.
  const [problem, setProblem] = useState(null);
  // Two taps can come before the state changes.
  const isBusy = useRef(false);
  const text = drafts[kind];

  function setText(typed) {
    setDrafts((before) => ({ ...before, [kind]: typed }));
    setProblem(null);
  }

  function chooseKind(chosen) {
    setProblem(null);
    if (chosen === 'qr') router.push('/scanner');
    else router.setParams({ kind: chosen });
  }

  async function paste() {
    const copied = await readClipboard();
    if (copied) setText(copied);
    else setProblem({ key: 'check.nothingToPaste' });
  }

  async function check() {
    if (!text.trim()) return setProblem({ key: `check.${kind}.empty` });
    const input = await examineText(text, kind);
    if (input.warning) Keyboard.dismiss();
    if (input.error) return setProblem(input);
    const scanId = await startCheck(input, 'manual');
    Keyboard.dismiss();
    setText('');
    return router.push(resultRoute(scanId));
  }

  async function submit() {
    if (isBusy.current) return;
    isBusy.current = true;
    await check().catch(() => setProblem({ key: 'common.saveFailed' }));
    isBusy.current = false;
  }

  const warned = problem?.warning ? problem : null;
  const error =
    problem && !warned ? (problem.key ? t(problem.key) : errorText(problem.error, language)) : null;
  const closeWarning = () => setProblem(null);
  return { kind, chooseKind, text, setText, paste, submit, error, warned, closeWarning };
}
