import { useState, type ReactElement } from 'react';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useMessage } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { readAmount } from '@/shared/amountText';
import type { CollateralItem } from '@/shared/contract/applications';
import { COLLATERAL_TYPES, MAX_COLLATERAL_DESCRIPTION_LENGTH } from '@/shared/applications/vocabulary';
import { toCents } from '@/shared/money';

interface Props {
  title: string;
  item: CollateralItem;
  onSave: (item: CollateralItem) => void;
  onClose: () => void;
}

export function CollateralSheet({ title, item, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const format = useFormat();
  const message = useMessage();
  const initialValue = item.value === null ? '' : format.money(item.value);
  const [type, setType] = useState(item.type);
  const [value, setValue] = useState(initialValue);
  const [description, setDescription] = useState(item.description);
  const [fault, setFault] = useState<string>();

  function save(): void {
    const reading = readAmount(value, format.language);
    if (!reading.ok) setFault(reading.code);
    else if (toCents(reading.value) <= 0) setFault('must_be_positive');
    else onSave({ id: item.id, type, value: reading.value, description: description.trim() });
  }

  return (
    <Sheet
      title={title}
      dirty={type !== item.type || value !== initialValue || description !== item.description}
      onClose={onClose}
    >
      <SelectField
        label={t('collateral.type')}
        options={COLLATERAL_TYPES.map((option) => ({ value: option, label: t(`common:collateralTypes.${option}`) }))}
        value={type}
        onChange={setType}
      />
      <AmountField
        label={t('collateral.value')}
        value={value}
        onChange={(text) => {
          setValue(text);
          setFault(undefined);
        }}
        error={message(fault)}
      />
      <TextField
        label={t('collateral.description')}
        maxLength={MAX_COLLATERAL_DESCRIPTION_LENGTH}
        value={description}
        onChange={setDescription}
      />
      <Button icon="checkmark" label={t('common:save')} onPress={save} />
    </Sheet>
  );
}
