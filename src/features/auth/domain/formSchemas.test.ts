import { signUpSchema } from './formSchemas';

const validForm = { displayName: 'Trainee', email: 'trainee@example.com', password: '12345678' };

function getMessages(overrides: Partial<typeof validForm>) {
  return (
    signUpSchema.safeParse({ ...validForm, ...overrides }).error?.issues.map((issue) => issue.message) ?? []
  );
}

test('trims the space that a keyboard suggestion adds to an address', () => {
  expect(signUpSchema.parse({ ...validForm, email: 'trainee@example.com ' }).email).toBe(
    'trainee@example.com',
  );
});

test('rejects a password of 7 characters', () => {
  expect(getMessages({ password: '1234567' })).toEqual(['Use at least 8 characters']);
});

test('accepts a password of 72 bytes', () => {
  expect(getMessages({ password: 'ก'.repeat(24) })).toEqual([]);
});

test('rejects a password of 25 characters and 75 bytes', () => {
  expect(getMessages({ password: 'ก'.repeat(25) })).toEqual(['Use a shorter password']);
});

test('rejects a blank name', () => {
  expect(getMessages({ displayName: '  ' })).toEqual(['Enter your name']);
});
