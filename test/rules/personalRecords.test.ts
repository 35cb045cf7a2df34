import { randomUUID } from 'node:crypto';
import { MAX_LENGTH } from '@waystamp/domain/limits';
import {
  canOwnerCreate,
  canOwnerUpdate,
  clients,
  isAllowed,
  owner,
  seedRecord,
} from './support/environment';

describe('in users a person', () => {
  test.each([
    ['phone', '1'.repeat(MAX_LENGTH.phone)],
    ['default_currency', 'JPY'],
    ['push_enabled', false],
  ])('can set their %s to %j', async (field, value) => {
    expect(await canOwnerUpdate('users', owner, { [field]: value })).toBe(true);
  });

  test.each([
    ['phone', '1'.repeat(MAX_LENGTH.phone + 1)],
    ['default_currency', 'yen'],
    ['push_enabled', 'no'],
    ['role', 'admin'],
    ['approval_scope', ['Sales']],
    ['approver_id', 'colleague'],
    ['department', 'Legal'],
    ['full_name', 'Someone Else'],
    ['email', 'other@example.com'],
    ['org_id', 'contoso'],
    ['deletion_requested_at', 1],
  ])('cannot set their %s to %j', async (field, value) => {
    expect(await canOwnerUpdate('users', owner, { [field]: value })).toBe(false);
  });
});

describe('in notifications the recipient', () => {
  const buildNotification = () => ({ id: randomUUID(), user_id: owner.id, read: false });

  test.each([
    ['read', 'yes'],
    ['title', 'Trip approved'],
    ['user_id', 'colleague'],
  ])('cannot set %s to %j', async (field, value) => {
    const changes = { [field]: value };
    expect(await canOwnerUpdate('notifications', buildNotification(), changes)).toBe(false);
  });

  test('can mark more as read in one batch than the limit of 20 look-ups', async () => {
    const paths = await Promise.all(
      Array.from({ length: 25 }, () => seedRecord('notifications', buildNotification())),
    );
    const batch = clients.owner.batch();
    for (const path of paths) batch.update(clients.owner.doc(path), { read: true });
    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe('in deviceTokens a person', () => {
  function buildToken(userId = owner.id) {
    return { id: randomUUID(), user_id: userId, token: 'abc', platform: 'web', updated_at: 1 };
  }

  test.each([
    ['id', 'other'],
    ['user_id', 'colleague'],
    ['token', 7],
    ['platform', 'windows'],
    ['updated_at', 'today'],
    ['unknown_field', true],
  ])('cannot write %s %j', async (field, value) => {
    expect(await canOwnerCreate('deviceTokens', buildToken(), { [field]: value })).toBe(false);
    expect(await canOwnerUpdate('deviceTokens', buildToken(), { [field]: value })).toBe(false);
  });

  test("cannot take over a colleague's token", async () => {
    const changes = { user_id: owner.id };
    expect(await canOwnerUpdate('deviceTokens', buildToken('colleague'), changes)).toBe(false);
  });
});
