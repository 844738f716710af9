import {
  type AssessmentKey,
  assessmentKeySchema,
  hasErrorCode,
  lookUpAssessmentOwner,
  TAX_TYPES,
} from '@civic/contract/phone';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../session/useSession';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { createResolver } from '../../ui/fields/createResolver';
import { Field } from '../../ui/fields/Field';
import { TextField } from '../../ui/fields/TextField';
import { TileOption } from '../../ui/fields/TileOption';
import { useStringField } from '../../ui/fields/useStringField';
import { FormScreen } from '../../ui/FormScreen';
import { Grid } from '../../ui/Grid';
import { Column } from '../../ui/layout';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ConfirmOwnerSheet } from './ConfirmOwnerSheet';
import { translateLookupError } from './taxLabels';
import { TAX_TILES } from './taxTiles';

const DEFAULT_VALUES: AssessmentKey = { type: 'property', assessmentNo: '' };

export function AddTaxAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const connection = useConnection();
  const form = useForm({
    resolver: createResolver(assessmentKeySchema),
    defaultValues: DEFAULT_VALUES,
    mode: 'onTouched',
  });
  const {
    mutate,
    reset: resetLookup,
    data: owner,
    isPending,
    error,
  } = useMutation({
    mutationFn: (key: AssessmentKey) => lookUpAssessmentOwner(connection, key),
  });
  const { type, assessmentNo } = useWatch({ control: form.control });
  const submitForm = form.handleSubmit((key) => mutate(key));
  const errorMessage = error ? translateLookupError(t, error) : undefined;
  const isNumberRefused = hasErrorCode(error, 'assessmentNotFound') || hasErrorCode(error, 'duplicateTaxAccount');

  // The result of a look-up applies only to the values that were submitted.
  useEffect(resetLookup, [resetLookup, type, assessmentNo]);

  const footer = (
    <ActionBar
      hint={error ? undefined : t('tax.findAccountHint')}
      errorMessage={isNumberRefused ? undefined : errorMessage}
    >
      <Button label={t('tax.findAccount')} isBusy={isPending} onPress={submitForm} />
    </ActionBar>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={<ScreenHeader title={t('tax.addAccount')} />} footer={footer}>
        <TaxTypeField />
        <TextField
          name="assessmentNo"
          label={t('tax.assessmentNo')}
          hint={t('tax.assessmentNoHint')}
          errorMessage={isNumberRefused ? errorMessage : undefined}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
      </FormScreen>
      {owner && <ConfirmOwnerSheet owner={owner} onClose={resetLookup} />}
    </FormProvider>
  );
}

function TaxTypeField(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useStringField('type');

  return (
    <Field label={t('tax.typeLabel')}>
      <Column role="radiogroup" aria-label={t('tax.typeLabel')}>
        <Grid columnCount={2} minColumnWidth={120}>
          {TAX_TYPES.map((type) => (
            <TileOption
              key={type}
              {...TAX_TILES[type]}
              label={t(`tax.types.${type}`)}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          ))}
        </Grid>
      </Column>
    </Field>
  );
}
