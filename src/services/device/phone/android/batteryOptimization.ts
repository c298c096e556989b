import notifee from 'react-native-notify-kit';
import { watchForeground } from '@/lib/watchForeground';
import { reportUnexpectedError } from '@/services/errorReporting';
import type { BatteryOptimization } from '@/services/phone';

export const batteryOptimization: BatteryOptimization = {
  watchRestriction(onChange) {
    const checkRestriction = () => void notifee.isBatteryOptimizationEnabled().then(onChange, reportUnexpectedError);
    checkRestriction();
    return watchForeground(checkRestriction);
  },
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};
