import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import { BroomIcon } from 'phosphor-react-native/src/icons/Broom';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { RoadHorizonIcon } from 'phosphor-react-native/src/icons/RoadHorizon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '../../ui/Card';
import { Grid } from '../../ui/Grid';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { useIsNarrowWindow } from '../../ui/windowSize';

const TILES = [
  { path: '/report-issue', labelKey: 'reporting.reportIssue', icon: MegaphoneIcon, tone: 'warning' },
  { path: '/sanitation', labelKey: 'home.sanitation', icon: BroomIcon, tone: 'success' },
  { path: '/scan-bin', labelKey: 'home.scanBin', icon: QrCodeIcon, tone: 'info' },
  { path: '/service-request', labelKey: 'home.requests', icon: RoadHorizonIcon, tone: 'accent' },
] as const;

export function ReportingTiles(): ReactElement {
  const { t } = useTranslation();
  const tileSize = useIsNarrowWindow() ? 32 : 44;
  return (
    <Grid columnCount={2} minColumnWidth={130}>
      {TILES.map(({ path, labelKey, icon, tone }) => (
        <TouchableCard key={path} onPress={() => router.navigate(path)} style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={tileSize} />
          <Text variant="bodyStrong">{t(labelKey)}</Text>
        </TouchableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
