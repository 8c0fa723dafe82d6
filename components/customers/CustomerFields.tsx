import type { ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { SelectField } from '@/components/ui/SelectField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { CustomerForm } from '@/hooks/useCustomerForm';
import { useMessage } from '@/hooks/useErrorText';
import { useTranslation } from '@/hooks/useTranslation';
import type { CustomerText } from '@/lib/forms/customerForm';
import { CUSTOMER_TYPES, RISK_GRADES } from '@/shared/contract/customerRecord';
import { SECTORS, sectorLabel } from './sectors';

export function CustomerFields({ form }: { form: CustomerForm }): ReactElement {
  const { t } = useTranslation('customers');
  const message = useMessage();
  const notGiven = { value: '', label: t('notGiven') };
  const sectors = [...new Set([...SECTORS, form.text.sector])].filter(Boolean);

  const field = (name: keyof CustomerText): Pick<TextFieldProps, 'label' | 'value' | 'error' | 'onChange'> => ({
    label: t(`fields.${name}`),
    value: form.text[name],
    error: message(form.errors[name]),
    onChange: (text) => form.change({ [name]: text }),
  });

  return (
    <>
      <Card>
        <TextField {...field('name')} autoCapitalize="words" autoComplete="off" autoCorrect={false} />
        <SelectField
          {...field('type')}
          options={CUSTOMER_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        />
        <TextField {...field('national_id')} autoCapitalize="characters" autoComplete="off" autoCorrect={false} />
      </Card>
      <Card>
        <TextField {...field('phone')} inputMode="tel" autoComplete="off" />
        <TextField {...field('address')} autoComplete="off" />
      </Card>
      <Card>
        <SelectField
          {...field('sector')}
          options={[notGiven, ...sectors.map((value) => ({ value, label: sectorLabel(value, t) }))]}
        />
        <AmountField {...field('monthly_income')} />
        <SelectField
          {...field('risk_grade')}
          options={[notGiven, ...RISK_GRADES.map(String).map((value) => ({ value, label: value }))]}
        />
      </Card>
    </>
  );
}
