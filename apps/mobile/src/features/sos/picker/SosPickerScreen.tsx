import { type SosType, sosTypeSchema } from '@civic/contract';
import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../ui/ActionBar';
import { TouchableCard } from '../../../ui/Card';
import { Grid } from '../../../ui/Grid';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { TYPE_ICONS } from '../appearance';
import { CallButton } from '../CallButton';
import { useCloseSos } from '../useCloseSos';
import { useIsShortWindow } from '../useIsShortWindow';
import { useSosAccount } from '../useSos';
import { LocationPill } from './LocationPill';

export function SosPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const closeSos = useCloseSos();
  const { sosSender, user } = useSosAccount();
  const hasRaisedRef = useRef(false);

  // A screen reader or a link opens this screen without the press that starts the request.
  useEffect(() => void sosSender.locator.requestFix(), [sosSender]);

  function raiseAlert(type: SosType): void {
    // A second tap can land before the next screen covers this one.
    if (hasRaisedRef.current) return;
    hasRaisedRef.current = true;
    void sosSender.raiseAlert(type, user);
    router.replace('/sos-alert');
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <Column style={[styles.header, !isShortWindow && styles.tallHeader]}>
          <Row justify="space-between">
            <LocationPill />
            <IconButton variant="header" icon={XIcon} label={t('common.close')} onPress={closeSos} />
          </Row>
          <Text role="heading" variant={isShortWindow ? 'heading' : 'display'} color="onHeader" style={styles.title}>
            {t('sos.pickerTitle')}
          </Text>
          <Text variant={isShortWindow ? 'label' : 'body'} color="onHeader">
            {t('sos.pickerMessage')}
          </Text>
        </Column>
        <View style={styles.sheet}>
          <Grid columnCount={2} minColumnWidth={100}>
            {sosTypeSchema.options.map((type) => (
              <TouchableCard
                key={type}
                onPress={() => raiseAlert(type)}
                style={[styles.tile, isShortWindow && styles.shortTile]}
              >
                <IconTile icon={TYPE_ICONS[type]} tone="danger" size={isShortWindow ? 52 : 72} />
                <Text variant={isShortWindow ? 'label' : 'bodyStrong'} align="center">
                  {t(`sos.types.${type}`)}
                </Text>
              </TouchableCard>
            ))}
          </Grid>
        </View>
      </ScrollView>
      <ActionBar isPlain>
        <CallButton variant="neutral" />
      </ActionBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.sos },
  header: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingBottom: radius.sheet + spacing.md,
    backgroundColor: colors.sos,
  },
  tallHeader: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: radius.sheet + spacing.xl },
  title: { maxWidth: 320 },
  sheet: {
    marginTop: -radius.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.xl },
  shortTile: { gap: spacing.xs, paddingVertical: spacing.md },
}));
