import address from './verdicts/address.js';
import input from './verdicts/input.js';
import message from './verdicts/message.js';
import page from './verdicts/page.js';
import route from './verdicts/route.js';
import sender from './verdicts/sender.js';

export { default as messageCues } from './cues/message.js';
export { default as pageCues } from './cues/page.js';
export { default as server } from './server.js';

export const about = { name: 'हिन्दी', nameInEnglish: 'Hindi', script: 'Devanagari', order: 2 };
export const verdicts = [address, input, message, page, route, sender];
