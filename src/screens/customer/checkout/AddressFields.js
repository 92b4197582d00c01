import { useTranslation } from 'react-i18next';
import { Notice, SwitchField, TextField } from '../../../components';

const UNLISTED_FIELDS = [
  { name: 'line', autoComplete: 'address-line1', autoCapitalize: 'words' },
  { name: 'city', autoCapitalize: 'words' },
  { name: 'zip', autoComplete: 'postal-code', inputMode: 'numeric' },
];

export const UnlistedFields = ({ control, onSearchAgain }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        title={t('checkout.address.unlistedTitle')}
        message={t('checkout.address.unlistedMessage')}
        action={{
          label: t('checkout.address.searchAgain'),
          onPress: onSearchAgain,
        }}
      />
      {UNLISTED_FIELDS.map(field => (
        <TextField
          key={field.name}
          control={control}
          label={t(`checkout.address.${field.name}`)}
          autoCorrect={false}
          {...field}
        />
      ))}
    </>
  );
};

export const DetailFields = ({ control, offersDefault }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="unit"
        label={t('checkout.address.unit')}
        autoComplete="address-line2"
      />
      <TextField
        multiline
        control={control}
        name="instructions"
        label={t('checkout.address.instructions')}
        hint={t('checkout.address.instructionsHint')}
      />
      <TextField
        control={control}
        name="label"
        label={t('checkout.address.label')}
        autoCapitalize="words"
      />
      {offersDefault && (
        <SwitchField
          control={control}
          name="isDefault"
          label={t('checkout.address.makeDefault')}
        />
      )}
    </>
  );
};
