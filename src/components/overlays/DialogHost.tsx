import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { closeDialog, useDialogStore } from '@/lib/dialog';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { FloatingCard } from '../Card';
import { Column } from '../Flex';
import { Text } from '../Text';
import { Scrim } from './Scrim';

const cancelDialog = () => closeDialog(false);

export function DialogHost() {
  const { t } = useTranslation();
  const { dialog } = useDialogStore();
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);
  if (!dialog) return null;

  return (
    <Column
      role="alertdialog"
      aria-modal
      aria-label={dialog.title}
      onAccessibilityEscape={cancelDialog}
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      <Scrim onDismiss={cancelDialog} />
      <FloatingCard style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {dialog.title}
          </Text>
          <Text color="textSupporting" style={styles.message}>
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'filled'}
            onPress={() => closeDialog(true)}
          />
          <Button label={dialog.cancelLabel ?? t('common.actions.cancel')} variant="plain" onPress={cancelDialog} />
        </ScrollView>
      </FloatingCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  host: { padding: SPACE.xl },
  card: { width: '100%', maxWidth: 380, maxHeight: '100%' },
  content: { padding: SPACE.xl, paddingBottom: SPACE.md, gap: SPACE.sm },
  message: { marginBottom: SPACE.md },
});
