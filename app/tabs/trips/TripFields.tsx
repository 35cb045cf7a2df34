import { COUNTRIES } from '@waystamp/domain/countries';
import { memo, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { moveRecentFirst } from '../../components/form/searchOptions';
import { SelectField, type SelectControlProps } from '../../components/form/SelectField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { TextField } from '../../components/form/TextField';
import { useTrips } from '../../data/hooks/items';
import { useToday } from '../../data/hooks/session';
import { AmountFields } from '../editor/AmountFields';
import { TRANSPORT_STYLES } from '../items/itemLabels';
import type { TripFormValues } from './tripFormValues';

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name, otherNames }) => ({
  id: code,
  label: name,
  keywords: [code, ...otherNames].join(' '),
}));

function CountryField(fieldProps: SelectControlProps): ReactElement {
  const trips = useTrips({}).items;
  const [options] = useState(() =>
    moveRecentFirst(
      COUNTRY_OPTIONS,
      trips.map((trip) => trip.dest_country),
    ),
  );
  return <SelectField {...fieldProps} options={options} />;
}

// Memoized, because each change of the form's state renders the component that owns the form.
export const TripFields = memo(function TripFields({
  form,
}: {
  form: UseFormReturn<TripFormValues>;
}): ReactElement {
  const today = useToday();
  const { control } = form;
  const startDate = useWatch({ control, name: 'start_date' });
  return (
    <>
      <FormField control={control} name="purpose">
        {(field) => (
          <TextField
            {...field}
            label="Purpose"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('dest_city')}
          />
        )}
      </FormField>
      <FieldRow>
        <FormField control={control} name="dest_city">
          {(field) => <TextField {...field} label="Destination city" autoCapitalize="words" />}
        </FormField>
        <FormField control={control} name="dest_country">
          {(field) => <CountryField {...field} label="Country" />}
        </FormField>
      </FieldRow>
      <FieldRow>
        <FormField control={control} name="start_date">
          {(field) => <DateField {...field} label="Start date" initialDate={today} />}
        </FormField>
        <FormField control={control} name="end_date">
          {(field) => <DateField {...field} label="End date" initialDate={startDate ?? today} />}
        </FormField>
      </FieldRow>
      <FormField control={control} name="transport">
        {(field) => <ChoiceField {...field} label="Transport" choices={TRANSPORT_STYLES} />}
      </FormField>
      <Card borderRadius="control">
        <FormField control={control} name="lodging">
          {(field) => <SwitchRow {...field} label="Accommodation needed" />}
        </FormField>
      </Card>
      <AmountFields label="Estimated cost" />
      <FormField control={control} name="notes">
        {(field) => <TextField {...field} label="Notes" labelNote="optional" multiline />}
      </FormField>
    </>
  );
});
