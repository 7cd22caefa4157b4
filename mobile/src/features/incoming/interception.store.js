import { create } from 'zustand';

/**
 * What the interceptor shows: `{ scanId, autoOpenUntil }`, or `{ link, error }` for a link that
 * cannot be checked. It is not in the route, so nothing outside the app can set it.
 */
export const useInterception = create(() => ({}));

export const beginInterception = (interception) => useInterception.setState(interception, true);

export const cancelAutoOpen = () => useInterception.setState({ autoOpenUntil: 0 });
