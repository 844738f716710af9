import { MIN_TOUCH_TARGET, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsSingleColumnWindow } from '../../ui/windowSize';

const TILES = [
  { path: '/tax-accounts', labelKey: 'home.accounts', TileIcon: ReceiptIcon },
  { path: '/complaints', labelKey: 'complaints.title', TileIcon: ClipboardTextIcon },
  { path: '/nearby', labelKey: 'navigation.nearby', TileIcon: MapTrifoldIcon },
  { path: '/dashboard', labelKey: 'home.dashboard', TileIcon: ChartBarIcon },
  { path: '/contacts', labelKey: 'home.contacts', TileIcon: AddressBookIcon },
  { path: '/health-update', labelKey: 'home.healthUpdate', TileIcon: HeartbeatIcon },
] as const;

export function ServiceTiles(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isRow = useIsSingleColumnWindow();
  return (
    <Card style={styles.card}>
      <Grid columnCount={3} minColumnWidth={84}>
        {TILES.map(({ path, labelKey, TileIcon }) => (
          <Touchable key={path} onPress={() => router.navigate(path)} style={isRow ? styles.row : styles.tile}>
            <TileIcon size={30} weight="duotone" color={colors.primary} />
            <Text variant="label" align={isRow ? undefined : 'center'}>
              {t(labelKey)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
  },
  tile: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
});
