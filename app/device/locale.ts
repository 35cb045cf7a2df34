import type { DecimalSeparator } from '@waystamp/domain/money';
import { getLocales } from 'expo-localization';

export const deviceDecimalSeparator: DecimalSeparator =
  getLocales()[0].decimalSeparator === ',' ? ',' : '.';
