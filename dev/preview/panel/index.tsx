import { type ReactNode, useEffect, useRef } from 'react';
import { DevSettings, Platform } from 'react-native';
import { Panel } from './Panel';
import './panel.css';

const PANEL_URL = process.env.EXPO_PUBLIC_DEV_URL;
const DESKTOP_WIDTH = 820;
const TEST_PUSH = 'quadhop-test-push';

const isWeb = Platform.OS === 'web';
const isDesktop = isWeb && window.self === window.top && window.innerWidth >= DESKTOP_WIDTH;

interface Props {
  onTestPush: () => void;
  children: ReactNode;
}

/** Under `npm run dev` in a wide window, shows the app at a phone's size beside the panel. */
export function DesktopFrame({ onTestPush, children }: Props) {
  const phone = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    if (!isWeb) return DevSettings.addMenuItem('Send a test push', onTestPush);
    window.addEventListener(TEST_PUSH, onTestPush);
    return () => window.removeEventListener(TEST_PUSH, onTestPush);
  }, [onTestPush]);

  if (!PANEL_URL || !isDesktop) return children;
  return (
    <div className="desk">
      {/* In a frame of its own, the app's dialogs and window size are those of a phone. */}
      <iframe ref={phone} title="Quadhop" src={window.location.href} />
      <Panel
        url={PANEL_URL}
        onSignedIn={() => phone.current?.contentWindow?.location.replace('/')}
        onTestPush={() => phone.current?.contentWindow?.dispatchEvent(new Event(TEST_PUSH))}
      />
    </div>
  );
}
