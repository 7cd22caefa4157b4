import { percentDecode } from '@engine';

const INSTALLER = /\.(?:apk|apks|apkm|xapk|ipa|mobileconfig)$/i;

export const isInstaller = (fileName) => INSTALLER.test(percentDecode(fileName));

/** What to call a blocked download, from its file name or its address. */
export const downloadKind = (file) => (isInstaller(file.split(/[?#]/)[0]) ? 'install' : 'download');
