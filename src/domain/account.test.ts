import { signInSchema, signUpSchema } from './account';

const FIELDS = { displayName: 'Ana', password: '8letters' };

test.each([
  'ana@gmail,com',
  'ana@gmail',
  'ana@gmail.',
  'ana@.com',
  'ana@gmail..com',
  'a,b@gmail.com',
])('sign-up rejects the e-mail %s', (email) => {
  expect(signUpSchema.safeParse({ ...FIELDS, email }).error.issues).toMatchObject([
    { path: ['email'], message: 'validation.emailInvalid' },
  ]);
});

test.each([
  'ana.lima+cards@mail.example.co.uk',
  "o'neil@my-host.ie",
  'josé@münchen.de',
  ' A@B.COM ',
])('sign-up accepts the e-mail %s', (email) => {
  expect(signUpSchema.parse({ ...FIELDS, email }).email).toBe(email.trim());
});

test('an account that was created with a mistyped e-mail can still sign in', () => {
  expect(signInSchema.safeParse({ ...FIELDS, email: 'ana@gmail' }).success).toBe(true);
});
