import {atom, useAtom} from 'jotai';
import {useEffect} from 'react';

import {deviceStore} from '../deviceStore';

const VISIBLE_DURATION_MS = 5000;

interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

const bannerAtom = atom<Banner | null>(null);

export function showBanner(banner: Banner): void {
  deviceStore.set(bannerAtom, banner);
}

export function SystemBanner() {
  const [banner, setBanner] = useAtom(bannerAtom, {store: deviceStore});

  useEffect(() => {
    const timer = setTimeout(() => setBanner(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [banner, setBanner]);

  if (banner === null) {
    return null;
  }
  return (
    <button
      className="system-banner"
      aria-label={`Notification: ${banner.title}`}
      disabled={banner.onPress === undefined}
      // CSS draws the text, so that it never matches a query for the app's own.
      data-title={banner.title}
      data-body={banner.body}
      onClick={() => {
        setBanner(null);
        banner.onPress?.();
      }}
    />
  );
}
