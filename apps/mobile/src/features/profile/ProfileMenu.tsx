import { spacing } from '@civic/theme';
import { router } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { TileRow } from '../../ui/TileRow';
import { Touchable } from '../../ui/Touchable';

const PASSWORD_ITEM = {
  path: '/change-password',
  titleKey: 'profile.changePassword',
  icon: KeyIcon,
  tone: 'warning',
} as const;

const CITIZEN_ITEMS = [
  { path: '/edit-profile', titleKey: 'profile.edit', icon: PencilSimpleIcon, tone: 'primary' },
  { path: '/change-email', titleKey: 'profile.changeEmail', icon: EnvelopeSimpleIcon, tone: 'info' },
  PASSWORD_ITEM,
  { path: '/privacy', titleKey: 'privacy.title', icon: ShieldCheckIcon, tone: 'success' },
  { path: '/delete-account', titleKey: 'accountDeletion.title', icon: TrashIcon, tone: 'neutral' },
] as const;

export function ProfileMenu({ isCitizen }: { isCitizen: boolean }): ReactElement {
  const { t } = useTranslation();
  const caret = <CaretRightIcon size={20} color={useColors().textMuted} />;
  const items = isCitizen ? CITIZEN_ITEMS : [PASSWORD_ITEM];

  return (
    <Card style={styles.card}>
      {items.map(({ path, titleKey, ...tileProps }, index) => (
        <Fragment key={path}>
          {index > 0 && <Divider />}
          <Touchable style={styles.item} onPress={() => router.navigate(path)}>
            <TileRow size={36} title={t(titleKey)} trailing={caret} {...tileProps} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  item: { paddingVertical: spacing.sm + 2 },
});
