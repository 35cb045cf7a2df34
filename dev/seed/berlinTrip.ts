import { getInstantToday, getRelativeInstant } from './instants';
import type { SampleTrip } from './seedTrip';

/** The trip that employee@example.com is on today. */
export const BERLIN_TRIP: SampleTrip = {
  purpose: 'Customer workshop',
  dest_city: 'Berlin',
  dest_country: 'DE',
  days: [-1, 2],
  transport: 'rail',
  est_amount: 1400,
  status: 'approved',
  comment: 'Take the early train if you can.',
  createdAt: getRelativeInstant(-8, '09:12'),
  decidedAt: getRelativeInstant(-8, '11:40'),
  expenses: [
    {
      merchant: 'Rail ticket',
      category: 'Transport',
      day: -4,
      lines: [
        ['Outward', 74.5],
        ['Return', 74.5],
        ['Seat x2', 9],
      ],
      status: 'approved',
      createdAt: getRelativeInstant(-4, '10:05'),
      decidedAt: getRelativeInstant(-4, '14:20'),
    },
    {
      merchant: 'Hotel Spree',
      category: 'Lodging',
      day: -1,
      description: 'Three nights, paid at check-in',
      lines: [
        ['Single room, 3 nights', 405],
        ['Breakfast, 3 days', 51],
        ['City tax', 30],
      ],
      status: 'approved',
      createdAt: getRelativeInstant(-1, '17:45'),
      decidedAt: getInstantToday(122),
    },
    {
      merchant: 'Copy Shop',
      category: 'Other',
      day: -1,
      description: 'Workshop handouts',
      lines: [
        ['Farbkopie x60', 27],
        ['Bindung x6', 9],
      ],
      // Two digits are swapped, which is why it was returned.
      amount: 63,
      status: 'returned',
      comment: 'The receipt says 36.00. Please correct the amount.',
      createdAt: getRelativeInstant(-1, '18:20'),
      decidedAt: getInstantToday(120),
    },
    {
      merchant: 'Taxi Berlin',
      category: 'Transport',
      day: -1,
      description: 'Station to the customer, with the demo cases',
      lines: [
        ['Fahrt 14,2 km', 38.5],
        ['Trinkgeld', 3.5],
      ],
      status: 'submitted',
      createdAt: getRelativeInstant(-1, '18:24'),
    },
    {
      merchant: 'Brasserie Nord',
      category: 'Meals',
      day: -1,
      description: 'Dinner with the customer',
      lines: [
        ['Menu x2', 68],
        ['Wasser', 9.4],
        ['Espresso x2', 7.1],
      ],
      status: 'submitted',
      createdAt: getRelativeInstant(-1, '21:52'),
    },
    {
      merchant: 'Café Mitte',
      category: 'Meals',
      day: 0,
      lines: [
        ['Cappuccino', 4.4],
        ['Sandwich', 6.8],
      ],
      createdAt: getInstantToday(35),
    },
  ],
};
