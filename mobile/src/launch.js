import 'expo-router/entry';

import { registerShareSheet } from '@/components/share/ShareRoot';
import { activityHost } from '@/features/share/activity-host';
import { startCrashReports } from '@/lib/crash-reports';

startCrashReports();

// Android's ShareActivity draws this in place of the app.
registerShareSheet('shareSheet', activityHost);
