import { writeFileSync } from 'node:fs';
import path from 'node:path';

import QRCode from 'qrcode';

import { scratchFolder } from '../../server/test/support/databases.js';

const [WIDTH, HEIGHT] = [640, 480];

/** A one-frame video of a QR code, or with no text of a blank wall, for Chromium's fake camera. */
export function filmQrCode(text) {
  const modules = text ? QRCode.create(text).modules : { size: 1, get: () => false };
  const scale = Math.floor(220 / modules.size);
  const left = Math.floor((WIDTH - modules.size * scale) / 2);
  const top = Math.floor((HEIGHT - modules.size * scale) / 2);

  const brightness = Buffer.alloc(WIDTH * HEIGHT, 235);
  for (let y = 0; y < modules.size * scale; y += 1) {
    for (let x = 0; x < modules.size * scale; x += 1) {
      const isDark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
      if (isDark) brightness[(top + y) * WIDTH + left + x] = 16;
    }
  }
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);

  const file = path.join(scratchFolder(), 'camera.y4m');
  writeFileSync(file, Buffer.concat([header, brightness, noColour]));
  return file;
}

/** A saved picture of a QR code, as Playwright's file chooser takes it. */
export async function pictureOfQrCode(text) {
  return { name: 'code.png', mimeType: 'image/png', buffer: await QRCode.toBuffer(text) };
}
