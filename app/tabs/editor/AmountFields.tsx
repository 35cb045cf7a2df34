import { detectCurrency } from '@waystamp/domain/parseAmount';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { FieldRow, type ControlProps } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { PickerField } from '../../components/form/PickerField';
import { TextField } from '../../components/form/TextField';
import { CurrencySheet } from '../common/CurrencySheet';
import type { AmountValues } from './amountInput';

function CurrencyField({ value, onChange, ...fieldProps }: ControlProps<string>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value}
        icon="chevron-down"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet
          title="Currency"
          selectedCode={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** An amount with its currency. Text that names a currency, such as `90.28 USD`, also selects it. */
export function AmountFields({ label }: { label: string }): ReactElement {
  const form = useFormContext<AmountValues>();

  function selectNamedCurrency(amountText: string): void {
    const selectedCurrency = form.getValues('currency');
    const namedCurrency = detectCurrency(amountText, selectedCurrency) ?? selectedCurrency;
    if (namedCurrency !== selectedCurrency) form.setValue('currency', namedCurrency);
  }

  return (
    <FieldRow>
      <FormField control={form.control} name="amountText">
        {(field) => (
          <TextField
            {...field}
            label={label}
            inputMode="decimal"
            autoComplete="off"
            onChange={(amountText) => {
              selectNamedCurrency(amountText);
              field.onChange(amountText);
            }}
            onBlur={() => {
              if (field.value !== '') void form.trigger('amountText');
            }}
          />
        )}
      </FormField>
      <FormField control={form.control} name="currency">
        {(field) => <CurrencyField {...field} label="Currency" />}
      </FormField>
    </FieldRow>
  );
}
