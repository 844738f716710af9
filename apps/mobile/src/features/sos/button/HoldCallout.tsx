import { radius, spacing } from '@civic/theme';
import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../ui/IconTile';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { HoldRing } from './HoldRing';

const ICON_SIZE = 44;

/** Above the button, which the finger hides: the hold's progress, or after a short tap how SOS works. */
export function HoldCallout({ isHolding }: { isHolding: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(isHolding ? 'sos.keepHolding' : 'sos.holdExplanation');
  useAnnouncement(message);
  return (
    <Row gap="md" justify="center" style={styles.callout}>
      {isHolding ? <HoldRing size={ICON_SIZE} /> : <IconTile icon={HandTapIcon} tone="danger" size={ICON_SIZE} />}
      <Text variant={isHolding ? 'heading' : 'label'}>{message}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  callout: {
    position: 'absolute',
    bottom: '100%',
    width: 288,
    marginBottom: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px 6px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
