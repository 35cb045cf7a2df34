import type { CalendarDate } from '@waystamp/domain/records';
import type { ControlProps } from './Field';

export interface DateFieldProps extends ControlProps<CalendarDate | null> {
  /** Where a phone's picker starts while the field is empty. */
  initialDate: CalendarDate;
}
