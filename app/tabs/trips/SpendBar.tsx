import { toHundredths } from '@waystamp/domain/money';
import type { Trip } from '@waystamp/domain/records';
import { sumSpend } from '@waystamp/domain/spend';
import type { ReactElement } from 'react';
import { Column, Row } from '../../components/Stack';

/** Approved and pending spend in the trip's own currency, as shares of its estimate. */
export function SpendBar({ trip }: { trip: Trip }): ReactElement {
  const { approved, pending } = sumSpend(trip.spend, trip.currency);
  const fullScale = Math.max(toHundredths(trip.est_amount ?? 0), approved + pending);
  return (
    <Row
      aria-hidden
      height={8}
      alignItems="stretch"
      gap={2}
      overflow="hidden"
      borderRadius="full"
      backgroundColor="hero-track"
    >
      {approved > 0 && (
        <Column backgroundColor="color" style={{ width: `${(approved / fullScale) * 100}%` }} />
      )}
      {pending > 0 && (
        <Column backgroundColor="info" style={{ width: `${(pending / fullScale) * 100}%` }} />
      )}
    </Row>
  );
}
