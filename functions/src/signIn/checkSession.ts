import { defineCallable } from '../defineCallable';
import { requireMember } from './session';

export const checkSession = defineCallable('checkSession', requireMember, ({ getNow }) =>
  Promise.resolve({ serverTime: getNow() }),
);
