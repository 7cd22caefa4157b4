import { useEffect } from 'react';

import { whenBackInTouch } from '@/lib/connection';
import { useCameraPermissions } from '@/lib/qr-camera';

/** Asks once, and gives 'asking', 'granted' or 'denied'. */
export function useCameraAccess() {
  const [permission, , refresh] = useCameraPermissions({ request: true, get: false });

  // Someone sent to Settings comes back with the answer changed.
  useEffect(() => whenBackInTouch(refresh), [refresh]);

  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
