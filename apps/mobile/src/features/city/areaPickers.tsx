import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { AreaList, type AreaListProps } from './AreaList';

export function AreaPickerSheet(props: AreaListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isFullHeight title={t('city.chooseArea')} onClose={props.onClose}>
      <AreaList {...props} />
    </Sheet>
  );
}

/** Covers the content of a FullScreenModal, which cannot open a sheet. */
export function AreaPickerPage(props: AreaListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={StyleSheet.absoluteFill}>
      <Screen header={<ScreenHeader title={t('city.chooseArea')} onBack={props.onClose} />}>
        <Column isFlexible style={{ paddingBottom: bottomInset }}>
          <AreaList {...props} />
        </Column>
      </Screen>
    </KeyboardAvoidingView>
  );
}
