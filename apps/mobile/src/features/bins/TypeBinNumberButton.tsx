import { binLookupQuerySchema } from '@civic/contract/phone';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { createResolver } from '../../ui/fields/createResolver';
import { TextField } from '../../ui/fields/TextField';
import { Sheet } from '../../ui/Sheet';

export function TypeBinNumberButton({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);

  return (
    <>
      <Button variant="secondary" icon={KeyboardIcon} label={t('bins.typeNumber')} onPress={() => setIsTyping(true)} />
      {isTyping && <BinNumberSheet onSubmit={onCode} onClose={() => setIsTyping(false)} />}
    </>
  );
}

interface BinNumberSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

function BinNumberSheet({ onSubmit, onClose }: BinNumberSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: createResolver(binLookupQuerySchema), defaultValues: { code: '' } });
  const submitForm = form.handleSubmit(({ code }) => {
    onClose();
    onSubmit(code);
  });
  const footer = (
    <ActionBar isPlain>
      <Button label={t('bins.findBin')} onPress={submitForm} />
    </ActionBar>
  );
  return (
    <FormProvider {...form}>
      <Sheet title={t('bins.typeNumber')} onClose={onClose} footer={footer}>
        <TextField
          name="code"
          label={t('bins.numberLabel')}
          hint={t('bins.numberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
      </Sheet>
    </FormProvider>
  );
}
