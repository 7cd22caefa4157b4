import { screen } from './place';
import { killView } from './view';

const MOST_CRASHES = 3;

/** `url` is Android's. iOS reports the old page's address, so the one last let through is used. */
export function failed(state, { kind, url }) {
  const place = (url && screen(url)) || state.heading || state.page || state.start;
  return { failure: { kind, place }, isLoading: false };
}

/** Android reports a bad certificate on a followed link as it does one on a picture. */
export function certificateRefused(state, { url }) {
  const isThePage = state.heading !== null && state.heading.href === screen(url)?.href;
  return isThePage ? failed(state, { kind: 'certificate', url }) : {};
}

export function crashed(state) {
  const crashes = state.crashes + 1;
  const place = crashes < MOST_CRASHES ? (state.page ?? state.heading) : null;
  return {
    ...killView(state),
    crashes,
    page: null,
    prompt: null,
    failure: { kind: 'crash', place },
  };
}
