import type { Trip } from '@waystamp/domain/records';
import type { ReactElement } from 'react';
import { useCurrentUser, useToday } from '../../data/hooks/session';
import { EditorLayout } from '../editor/EditorLayout';
import { useDraftEditor } from '../editor/useDraftEditor';
import { TripFields } from './TripFields';
import { toTripContent, toTripFormValues, validateTripForm } from './tripFormValues';

interface Props {
  id: string;
  title: string;
  initialTrip: Trip | undefined;
}

export function TripForm({ id, title, initialTrip }: Props): ReactElement {
  const user = useCurrentUser();
  const today = useToday();
  const editor = useDraftEditor({
    itemType: 'trip',
    id,
    initialValues: toTripFormValues(initialTrip, user.default_currency),
    toContent: toTripContent,
    validate: (values) => validateTripForm(values, today),
  });

  return (
    <EditorLayout title={title} editor={editor} initialItem={initialTrip}>
      <TripFields form={editor.form} />
    </EditorLayout>
  );
}
