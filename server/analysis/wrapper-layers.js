import { unwrap } from '../../engine/judge.js';

/** The address, then each one wrapped inside it. Every layer is shorter, so this always ends. */
export function wrapperLayers(address) {
  const layers = [];
  for (let layer = address; layer; layer = unwrap(layer)) layers.push(layer);
  return layers;
}
