import { CURRENCIES } from '@waystamp/domain/currencies';
import { useState, type ReactElement } from 'react';
import { OptionSheet } from '../../components/form/OptionSheet';
import { moveRecentFirst } from '../../components/form/searchOptions';
import { useExpenses, useTrips } from '../../data/hooks/items';
import { useCurrentUser } from '../../data/hooks/session';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  id: code,
  label: code,
  description: name,
}));

interface Props {
  title: string;
  selectedCode: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** Offers every currency, with the selected, default and recently used ones first. */
export function CurrencySheet({ selectedCode, ...sheetProps }: Props): ReactElement {
  const user = useCurrentUser();
  const expenses = useExpenses({}).items;
  const trips = useTrips({}).items;
  const [options] = useState(() => {
    const usedCodes = [...expenses, ...trips].map((item) => item.currency);
    return moveRecentFirst(CURRENCY_OPTIONS, [selectedCode, user.default_currency, ...usedCodes]);
  });
  return <OptionSheet {...sheetProps} options={options} selectedIds={[selectedCode]} />;
}
