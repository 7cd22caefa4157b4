// The iOS share extension's whole program. It must import neither the router nor the model.
import { registerShareSheet } from './src/components/share/ShareRoot';
import { extensionHost } from './src/features/share/extension-host';

registerShareSheet('shareExtension', extensionHost);
