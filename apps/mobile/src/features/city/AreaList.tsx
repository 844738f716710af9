import type { Area } from '@civic/contract/phone';
import { spacing } from '@civic/theme';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/i18n';
import { ErrorState } from '../../ui/ErrorState';
import { SearchBox } from '../../ui/fields/SearchBox';
import { Column, Divider } from '../../ui/layout';
import { NoMatchState } from '../../ui/NoMatchState';
import { ListSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getLocalName } from './cityLabels';
import { useAreasQuery } from './cityQueries';
import { searchAreas, sortAreas } from './searchAreas';

export interface AreaListProps {
  selectedAreaId?: string;
  onSelect: (area: Area) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A search box above the city's areas. */
export function AreaList({ selectedAreaId, onSelect, onClose }: AreaListProps): ReactElement {
  const { t } = useTranslation();
  const areasQuery = useAreasQuery();
  const language = useLanguage();
  const areas = useMemo(() => sortAreas(areasQuery.data ?? [], language), [areasQuery.data, language]);
  const [searchText, setSearchText] = useState('');

  function selectArea(area: Area): void {
    onSelect(area);
    onClose();
  }

  function renderPlaceholder(): ReactElement {
    if (areasQuery.isPending) return <ListSkeleton />;
    if (!areasQuery.data)
      return <ErrorState title={t('city.areasFailed')} error={areasQuery.error} onRetry={areasQuery.refetch} />;
    return <NoMatchState title={t('city.noAreaTitle')} message={t('city.noAreaMessage')} />;
  }

  return (
    <>
      <View style={styles.inset}>
        <SearchBox label={t('city.searchAreas')} value={searchText} onChange={setSearchText} />
      </View>
      <FlatList
        data={searchAreas(areas, searchText)}
        renderItem={({ item }) => (
          <AreaOption area={item} isSelected={item.id === selectedAreaId} onPress={() => selectArea(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={styles.inset}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function AreaOption({
  area,
  isSelected,
  onPress,
}: {
  area: Area;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <Column isFlexible>
        <Text variant="bodyStrong" color={isSelected ? 'primary' : 'text'}>
          {getLocalName(area, language)}
        </Text>
        <Text variant="caption" color="textMuted">
          {language === 'te' ? area.name : area.nameTelugu}
        </Text>
      </Column>
      {isSelected && <CheckIcon size={20} weight="bold" color={colors.primary} />}
      <Text variant="caption" color="textMuted">
        {t('city.ward', { wardNo: area.wardNo })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
