import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { EditorLoader } from '../editor/EditorLoader';
import { TripForm } from './TripForm';

export function TripEditorScreen({ route }: ScreenProps<'NewTrip' | 'EditTrip'>): ReactElement {
  const { id } = route.params;
  const isNew = route.name === 'NewTrip';
  const title = isNew ? 'New trip' : 'Edit trip';
  return (
    <EditorLoader key={id} itemType="trip" id={id} title={title} isNew={isNew}>
      {(trip) => <TripForm id={id} title={title} initialTrip={trip} />}
    </EditorLoader>
  );
}
