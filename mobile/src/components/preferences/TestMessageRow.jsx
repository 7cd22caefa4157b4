import { sendTestUpdate } from '@/features/alerts/push/local-channel';

import { ActionRow } from './SettingRows';

/** Only developers see this, so it is not translated. */
export function TestMessageRow() {
  return <ActionRow icon="send" title="Send a test update" onPress={sendTestUpdate} />;
}
