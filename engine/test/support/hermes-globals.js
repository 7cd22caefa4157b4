// A phone's Hermes has atob and Array's at built in; the older command-line VM does not.

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

export function atob(encoded) {
  const bytes = [];
  let [bits, bitCount] = [0, 0];
  for (const letter of encoded.replace(/=+$/, '')) {
    bits = (bits << 6) | ALPHABET.indexOf(letter);
    bitCount += 6;
    if (bitCount >= 8) bytes.push(String.fromCharCode((bits >> (bitCount -= 8)) & 255));
  }
  return bytes.join('');
}
