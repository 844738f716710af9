import { deleteTaxAccount, type TaxAccount } from '@civic/contract/phone';
import { MIN_TOUCH_TARGET, radius, spacing } from '@civic/theme';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { translateError } from '../../i18n/errorMessages';
import { useConnection } from '../../session/useSession';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/Touchable';
import { AccountHeading } from './AccountHeading';
import { invalidateTaxSummary, removeCachedAccount } from './taxQueries';

const DELETE_SWIPE_DISTANCE = 96;

/** A left swipe or the bin button deletes the account. The row stays until the server has confirmed. */
export function SavedAccountRow({ account, onDeleted }: { account: TaxAccount; onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const connection = useConnection();
  const queryClient = useQueryClient();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteTaxAccount(connection, account.id),
    async onSuccess() {
      await removeCachedAccount(queryClient, account.id);
      onDeleted();
    },
    onError(error) {
      swipeableRef.current?.close();
      showToast('error', translateError(t, error));
      invalidateTaxSummary(queryClient);
    },
  });

  const deleteLabel = (
    <Column aria-hidden align="center" justify="center" style={styles.deleteLabel}>
      <TrashIcon size={22} weight="bold" color={colors.danger} />
      <Text variant="captionStrong" color="danger">
        {t('tax.delete')}
      </Text>
    </Column>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isPending}
      overshootRight={false}
      rightThreshold={DELETE_SWIPE_DISTANCE}
      renderRightActions={() => deleteLabel}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={() => mutate()}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
    >
      <Row style={styles.row}>
        <Touchable
          disabled={isSwiping || isPending}
          onPress={() => router.navigate(`/tax-bill/${account.id}`)}
          style={styles.link}
        >
          <AccountHeading account={account} />
        </Touchable>
        {isPending ? (
          <ActivityIndicator aria-label={t('tax.deleting')} color={colors.textMuted} style={styles.progress} />
        ) : (
          <IconButton
            icon={TrashIcon}
            label={t('tax.deleteAccount', { assessmentNo: account.assessmentNo })}
            onPress={mutate}
          />
        )}
      </Row>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
  row: { paddingRight: spacing.sm, backgroundColor: colors.surface },
  link: { flex: 1, padding: spacing.lg, paddingRight: 0 },
  progress: { width: MIN_TOUCH_TARGET },
  deleteLabel: { minWidth: DELETE_SWIPE_DISTANCE, paddingHorizontal: spacing.lg, backgroundColor: colors.dangerTint },
}));
