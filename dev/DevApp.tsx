import './dev.css';

import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import App from '@/app/App';

import ControlPanel from './panel/ControlPanel';
import { panelStore } from './panel/panelStore';
import type { SimulatedPhone } from './simulatedPhone';

const PHONE_SIZE = { width: 393, height: 852 };
/** Matches the media query in dev.css. */
const WIDE_WINDOW_WIDTH = 600;
const NOTCHED_PHONE_HEIGHT = 780;
const NOTCHED_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };
const PLAIN_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

type DevAppProps = { phone: SimulatedPhone };

export default function DevApp({ phone }: DevAppProps): ReactNode {
  const windowSize = useWindowDimensions();
  const isPanelOpen = useStore(panelStore).isOpen;
  const size =
    windowSize.width >= WIDE_WINDOW_WIDTH
      ? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, windowSize.height - 24) }
      : { width: windowSize.width, height: windowSize.height };

  return (
    <div className="workspace">
      <div className="phone" style={size}>
        <div className="phone-viewport">
          <div className="phone-screen" style={size}>
            <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
              <SafeAreaInsetsContext value={size.height >= NOTCHED_PHONE_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}>
                <App services={phone.services} />
              </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
          </div>
        </div>
      </div>
      <aside className="panel" data-open={isPanelOpen}>
        <button
          className="panel-handle"
          aria-label="Simulator controls"
          onClick={() => panelStore.setState({ isOpen: !isPanelOpen })}
        />
        <ControlPanel phone={phone} />
      </aside>
    </div>
  );
}
