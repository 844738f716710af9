import { type SosType, sosTypeSchema } from '@civic/contract/phone';
import { radius, spacing } from '@civic/theme';
import { router } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../ui/ActionBar';
import { TouchableCard } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { IconTile } from '../../../ui/IconTile';
import { Column, Row } from '../../../ui/layout';
import { LightStatusBar } from '../../../ui/LightStatusBar';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { useIsSingleColumnWindow } from '../../../ui/windowSize';
import { TYPE_ICONS } from '../appearance';
import { CallButton } from '../CallButton';
import { useCloseSos } from '../useCloseSos';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useSosAccount } from '../useSos';
import { LocationPill } from './LocationPill';

export function SosPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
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
      <LightStatusBar />
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Column style={[styles.header, !isCompact && styles.tallHeader]}>
          <Row justify="space-between">
            <LocationPill />
            <IconButton variant="header" icon={XIcon} label={t('common.close')} onPress={closeSos} />
          </Row>
          <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onHeader" style={styles.title}>
            {t('sos.pickerTitle')}
          </Text>
          <Text variant={isCompact ? 'label' : 'body'} color="onHeader">
            {t('sos.pickerMessage')}
          </Text>
        </Column>
        <Row gap="md" align="stretch" canWrap style={styles.sheet}>
          {sosTypeSchema.options.map((type) => (
            <TypeButton key={type} type={type} onPress={() => raiseAlert(type)} />
          ))}
        </Row>
      </ScrollView>
      <ActionBar isPlain>
        <CallButton variant="neutral" />
      </ActionBar>
    </View>
  );
}

/** A tile, or with large text a row, so that every type stays on the screen. */
function TypeButton({ type, onPress }: { type: SosType; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isRow = useIsSingleColumnWindow();
  const tileIconSize = isCompact ? 56 : 72;

  return (
    <TouchableCard onPress={onPress} style={isRow ? styles.row : [styles.tile, isCompact && styles.shortTile]}>
      <IconTile icon={TYPE_ICONS[type]} tone="danger" size={isRow ? 40 : tileIconSize} />
      <Text variant={isCompact ? 'label' : 'bodyStrong'} align={isRow ? undefined : 'center'}>
        {t(`sos.types.${type}`)}
      </Text>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  statusBarBackground: { backgroundColor: colors.sos },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: radius.sheet + spacing.md,
    backgroundColor: colors.sos,
  },
  tallHeader: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: radius.sheet + spacing.xl },
  title: { maxWidth: 320 },
  // The tiles share all free space, so each is as large a target as the phone allows.
  sheet: {
    flexGrow: 1,
    alignContent: 'stretch',
    marginTop: -radius.sheet,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xl,
  },
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  shortTile: { gap: spacing.xs, paddingVertical: spacing.sm },
}));
