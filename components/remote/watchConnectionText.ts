import type { WatchConnection } from '@/lib/services/watchBridge';

export const WATCH_CONNECTION_TEXT: Record<WatchConnection, { title: string; message: string }> = {
  connected: { title: 'Connected', message: 'Open the Camera tab, then tap the shutter on your watch.' },
  unreachable: { title: 'Not connected', message: 'Open Eyering on your watch, and keep it near this phone.' },
  notInstalled: {
    title: 'Not installed',
    message: 'Your watch is paired, but it does not have Eyering yet. Start at step 1.',
  },
  noWatch: { title: 'No watch', message: 'Pair an Apple Watch or a Wear OS watch with this phone.' },
};
