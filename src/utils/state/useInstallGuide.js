import { useState } from 'react';
import { installGuide } from '../device/homeScreen';

export function useInstallGuide() {
  const [shown, setShown] = useState(installGuide.isDue);
  return {
    shown,
    dismiss() {
      setShown(false);
      installGuide.dismiss();
    },
  };
}
