export const TEST_LOGINS = {
  employee: {
    email: 'employee@example.com',
    description: 'Maya Okafor, on an approved trip today',
  },
  newcomer: { email: 'newcomer@example.com', description: 'Noah Fischer, no trips yet' },
  approver: { email: 'approver@example.com', description: 'Daniel Weiss, their approver' },
  approver2: { email: 'approver2@example.com', description: 'Ingrid Solheim, also approves Sales' },
  admin: { email: 'admin@example.com', description: 'Amira Haddad, administrator' },
};
