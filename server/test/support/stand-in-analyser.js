import { judgeLink } from '../../../engine/judge.js';

/** Judges the address as the engine does, then lets `change(target)` delay or alter the result. */
export function standInAnalyser(change = () => {}) {
  const targets = [];
  return {
    targets,
    async analyse({ target }) {
      targets.push(target);
      return { ...judgeLink(target), ...(await change(target)) };
    },
  };
}

/** An analyser that holds every check until `release()`. `reached` resolves at the first. */
export function heldAnalyser() {
  let arrive, release;
  const reached = new Promise((resolve) => (arrive = resolve));
  const released = new Promise((resolve) => (release = resolve));
  const analyser = standInAnalyser(() => {
    arrive();
    return released;
  });
  return { analyser, reached, release };
}
