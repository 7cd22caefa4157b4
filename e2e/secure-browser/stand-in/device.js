import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { closePage } from './close-page.js';

/** One store of cookies and site data. */
class Profile {
  origins = new Set();

  constructor(context) {
    this.context = context;
  }

  async erase() {
    // The blank page that the profile opened with.
    const session = await this.context.newCDPSession(this.context.pages()[0]);
    for (const origin of this.origins) {
      await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    }
    await this.context.clearCookies();
    await session.detach();
  }
}

/** The phone around the app: its web views, its storage, and what pages got it to do. */
export const device = {
  reset() {
    this.views = [];
    /** The store that outlives views and the app itself. */
    this.sharedProfile = new Profile(global.chromiumProfile);
    this.privateProfiles = [];
    /** The one of those that iOS views share until the next wipe. */
    this.visitProfile = null;
    /** The paths that the person chooses in the system's picker. With none they cancel. */
    this.filesToPick = [];
    this.isHiddenFromRecents = false;
    this.isOffline = false;
    this.clipboard = '';
    this.doesWipeFail = false;
    this.isAppTooBusyToAnswer = false;
    /** What got past the app, as `{ what, url? }`: dialogs, downloads, other apps and the like. */
    this.reached = [];
    /** Every page address that was ever on screen with nothing over it. */
    this.pagesShown = new Set();
    /** Every navigation that the app turned down. */
    this.refused = [];
    /** Every message that a page sent to the app. */
    this.messages = [];
    this.standInErrors = [];
  },

  /** Without this a page fails to get the camera, microphone or location, whatever the app allows. */
  async fitSensors() {
    this.sharedProfile = new Profile(await global.profileWithSensors());
  },

  get view() {
    return this.views.findLast((view) => view.isMounted);
  },

  privateProfile() {
    return (this.visitProfile ??= this.newPrivateProfile());
  },

  async newPrivateProfile() {
    const options = { acceptDownloads: false, offline: this.isOffline };
    const profile = new Profile(await this.sharedProfile.context.browser().newContext(options));
    this.privateProfiles.push(profile);
    return profile;
  },

  async setOffline(isOffline) {
    this.isOffline = isOffline;
    for (const { context } of [this.sharedProfile, ...this.privateProfiles]) {
      await context.setOffline(isOffline);
    }
  },

  async switchOff() {
    await Promise.all(this.views.map((view) => view.destroy()));
    if (this.isOffline) await this.setOffline(false);
    const [, ...hiddenWindows] = this.sharedProfile.context.pages();
    // One that the view has just closed may still be listed.
    await Promise.allSettled(hiddenWindows.map(closePage));
    await Promise.all(this.privateProfiles.map(({ context }) => context.close()));
    await this.sharedProfile.erase();
  },
};

/** Stands in for the app's module that deletes what web views stored. */
export async function wipeWebViewData() {
  if (device.doesWipeFail) throw new Error('WebView refused to delete its data');
  if (Platform.OS === 'ios') device.visitProfile = null;
  else await device.sharedProfile.erase();
  return 'complete';
}

export async function hideFromRecents(isHidden) {
  device.isHiddenFromRecents = isHidden;
}

/** Stands in for expo-document-picker. */
export async function getDocumentAsync({ multiple }) {
  device.reached.push({ what: 'file picker' });
  const files = device.filesToPick.slice(0, multiple ? undefined : 1);
  const assets = files.map((file) => ({ uri: pathToFileURL(file).href }));
  return { canceled: files.length === 0, assets: files.length > 0 ? assets : null };
}
