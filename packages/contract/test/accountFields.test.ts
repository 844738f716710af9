import { describe, expect, test } from 'vitest';
import { emailSchema, mobileSchema, nameSchema, newPasswordSchema, usernameSchema } from '../src';

function getErrorCode(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('mobile number', () => {
  test.each([
    '9123456780',
    '+91 91234 56780',
    '919123456780',
    '0091-91234-56780',
    '09123456780',
    '+91 (0) 91234 56780',
    '౯౧౨౩౪౫౬౭౮౦',
    '\u202a+91\u00a091234\u201156780\u202c',
  ])('reads %s as 9123456780', (input) => {
    expect(mobileSchema.parse(input)).toBe('9123456780');
  });

  test.each(['5123456780', '912345678', '91234567801', '+1 9123456780', '+9123456780', 'mobile'])(
    'rejects %s',
    (input) => {
      expect(getErrorCode(mobileSchema, input)).toBe('invalidMobile');
    },
  );
});

describe('name', () => {
  test.each(['లక్ష్మి రావు', 'రామ్‌కుమార్', 'K.V.S. D’Souza-Rao', 'अनिल'])('accepts %s', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  test('collapses whitespace', () => {
    expect(nameSchema.parse('  Lakshmi \n Rao ')).toBe('Lakshmi Rao');
  });

  test.each(['12345', '<script>', '=A1', '...'])('rejects %s', (name) => {
    expect(getErrorCode(nameSchema, name)).toBe('invalidName');
  });
});

describe('username', () => {
  test.each(['ab_1', 'a'.repeat(20)])('accepts %s', (username) => {
    expect(usernameSchema.parse(` ${username} `)).toBe(username);
  });

  test.each(['abc', 'a'.repeat(21), 'two words', 'a@b.in'])('rejects %s', (username) => {
    expect(getErrorCode(usernameSchema, username)).toBe('invalidUsername');
  });
});

describe('new password', () => {
  test.each(['abcdefg1', ' spaces 1 ', 'విశాఖపట్నం౧'])('accepts "%s" unchanged', (password) => {
    expect(newPasswordSchema.parse(password)).toBe(password);
  });

  test.each(['abcdef1', 'abcdefgh', '12345678'])('rejects %s', (password) => {
    expect(getErrorCode(newPasswordSchema, password)).toBe('weakPassword');
  });
});

test.each(['lakshmi', 'lakshmi@', 'a@example.org\nBcc: b@example.org'])('rejects the email %j', (email) => {
  expect(getErrorCode(emailSchema, email)).toBe('invalidEmail');
});

test.each(Object.entries({ emailSchema, mobileSchema, nameSchema, newPasswordSchema, usernameSchema }))(
  '%s reports empty input as required',
  (_name, schema) => {
    expect(getErrorCode(schema, '')).toBe('required');
  },
);
