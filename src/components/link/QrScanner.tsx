import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { showErrorToast } from '@/lib/toast';
import { watchForeground } from '@/lib/watchForeground';
import { getServices } from '@/services/services';
import { RADIUS, SPACE } from '@/theme/metrics';
import { THEMES } from '@/theme/palette';
import { ThemeContext } from '@/theme/theme';
import { Button } from '../Button';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { useIsShortWindow } from '../screen/useIsShortWindow';
import { Text } from '../Text';

const { colors } = THEMES.dark;
const VIEWFINDER_CORNERS =
  'M2 42V18A16 16 0 0 1 18 2H42 M178 2H202A16 16 0 0 1 218 18V42 M218 178V202A16 16 0 0 1 202 218H178 M42 218H18A16 16 0 0 1 2 202V178';

function CameraNotice({ message, action }: { message: string; action?: { label: string; onPress(): void } }) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column align="center" gap={SPACE.lg}>
      {!isShortWindow && <Icon name="qr-code-outline" size={72} color="accent" />}
      <Text color="textSupporting" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

function ScannerContent({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const viewfinderSize = useIsShortWindow() ? 150 : 220;
  const lastScannedText = useRef<string | null>(null);

  // The user may have granted access in the system settings.
  useEffect(() => watchForeground(() => void refreshPermission()), [refreshPermission]);

  if (!permission) return null;
  if (hasCameraFailed) return <CameraNotice message={t('link.cameraFailed')} />;
  if (permission.status === 'denied') {
    const openSettings = () => getServices().openSystemSettings().catch(showErrorToast);
    return (
      <CameraNotice
        message={t('link.cameraDenied')}
        action={{ label: t('common.actions.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (!permission.granted) {
    return (
      <CameraNotice
        message={t('link.cameraExplanation')}
        action={{ label: t('link.allowCamera'), onPress: requestPermission }}
      />
    );
  }
  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onMountError={() => setHasCameraFailed(true)}
        onBarcodeScanned={({ data }) => {
          if (data !== lastScannedText.current) onScan(data);
          lastScannedText.current = data;
        }}
      />
      <Column accessible role="img" aria-label={t('link.scanner')}>
        <Svg width={viewfinderSize} height={viewfinderSize} viewBox="0 0 220 220">
          <Path d={VIEWFINDER_CORNERS} fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </Column>
    </>
  );
}

/** The viewfinder, which is dark in both themes. It reports each distinct QR code once. */
export function QrScanner({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <ThemeContext value={THEMES.dark}>
      <Column align="center" justify="center" style={[styles.frame, isShortWindow && styles.shortFrame]}>
        <ScannerContent onScan={onScan} />
        <Row gap={6} style={styles.validity}>
          <Icon name="time-outline" size={14} color="text" />
          <Text variant="label" color="text" numberOfLines={2}>
            {t('link.validity')}
          </Text>
        </Row>
      </Column>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 340,
    gap: SPACE.xl,
    padding: SPACE.xl,
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.raised,
  },
  shortFrame: { minHeight: 0, gap: SPACE.sm, padding: SPACE.lg },
  validity: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
  },
});
