import { placeOf, SEGMENT_SLOTS } from '../engine/model/name-table.js';
import { DIGIT_BITS, ZERO_CODE } from '../engine/model/packing.js';

// A fuse table needs about 1.13 slots for each name, and cannot be solved with fewer than this.
const LEAST_SLOTS_PER_NAME = 1.12;

/** Packs distinct `{ name, space, value }` entries, with values from 1, for `lookUp`. */
export function buildNameTable(entries, digits) {
  const largestValue = entries.reduce((largest, { value }) => Math.max(largest, value), 0);
  const fewest = Math.max(1, Math.floor((entries.length * LEAST_SLOTS_PER_NAME) / SEGMENT_SLOTS));
  for (let segments = fewest; segments <= 2 * fewest + 8; segments++) {
    const slots = solve(entries, { segments, digits });
    if (slots) return { segments, digits, largestValue, slots: pack(slots, digits) };
  }
  throw new Error('The names do not fit a table: is one of them listed twice?');
}

function solve(entries, shape) {
  const places = new Int32Array(entries.length * 4);
  entries.forEach(({ name, space }, entry) => places.set(placeOf(shape, name, space), entry * 4));
  const slots = new Int32Array((shape.segments + 2) * SEGMENT_SLOTS);
  const order = peel(places, slots.length);
  if (order.length < entries.length) return null;
  for (const { entry, slot } of order.reverse()) {
    const [first, second, third, fingerprint] = places.subarray(entry * 4, entry * 4 + 4);
    slots[slot] = entries[entry].value ^ fingerprint ^ slots[first] ^ slots[second] ^ slots[third];
  }
  return slots;
}

/** Orders the entries so that each has a slot that no later one uses. */
function peel(places, slotCount) {
  const users = new Int32Array(slotCount);
  const xorOfUsers = new Int32Array(slotCount);
  const slotsOf = (entry) => places.subarray(entry * 4, entry * 4 + 3);
  for (let entry = 0; entry < places.length / 4; entry++) {
    for (const slot of slotsOf(entry)) {
      users[slot]++;
      xorOfUsers[slot] ^= entry;
    }
  }
  const order = [];
  const waiting = [...users.keys()];
  while (waiting.length > 0) {
    const slot = waiting.pop();
    if (users[slot] !== 1) continue;
    const entry = xorOfUsers[slot];
    order.push({ entry, slot });
    for (const freed of slotsOf(entry)) {
      xorOfUsers[freed] ^= entry;
      if (--users[freed] === 1) waiting.push(freed);
    }
  }
  return order;
}

function pack(slots, digits) {
  const codes = Buffer.alloc(slots.length * digits);
  for (let at = 0; at < codes.length; at++) {
    const shift = DIGIT_BITS * (digits - 1 - (at % digits));
    codes[at] = ZERO_CODE + ((slots[Math.floor(at / digits)] >>> shift) % 2 ** DIGIT_BITS);
  }
  return codes.toString('latin1');
}
