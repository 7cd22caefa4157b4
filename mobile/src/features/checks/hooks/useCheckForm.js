import { errorText, readInput } from '@engine';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { readClipboard } from '@/lib/clipboard';
import { resultRoute } from '@/lib/navigation';

import { startCheck } from '../checks.service';

export function useCheckForm() {
  const t = useTranslate();
  const language = useLanguage();
  const [kind, setKind] = useState('link');
  const [drafts, setDrafts] = useState({ link: '', email: '' });
  // Either `{ key }` for a text of the app's, or `{ code }` for one of the engine's.
  const [problem, setProblem] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const text = drafts[kind];

  function setText(typed) {
    setDrafts((before) => ({ ...before, [kind]: typed }));
    setProblem(null);
  }

  function chooseKind(chosen) {
    setProblem(null);
    if (chosen === 'qr') router.push('/scanner');
    else setKind(chosen);
  }

  async function paste() {
    const copied = await readClipboard();
    if (copied) setText(copied);
    else setProblem({ key: 'check.nothingToPaste' });
  }

  async function submit() {
    if (isSaving) return;
    const input = readInput(text, kind);
    if (input.error) {
      setProblem(text.trim() ? { code: input.error } : { key: `check.${kind}.empty` });
      return;
    }
    setIsSaving(true);
    try {
      const scanId = await startCheck(input, 'manual');
      Keyboard.dismiss();
      setText('');
      router.push(resultRoute(scanId));
    } catch {
      setProblem({ key: 'common.saveFailed' });
    } finally {
      setIsSaving(false);
    }
  }

  const error = problem && (problem.key ? t(problem.key) : errorText(problem.code, language));
  return { kind, chooseKind, text, setText, paste, submit, error };
}
