import { dollarFormatter, germanEuroFormatter, yenFormatter } from '@test/support/formSchemas';

import {
  createMoneyFieldSchema,
  createPieceCountFieldSchema,
  nameFieldSchema,
} from '../fieldSchemas';

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('nameFieldSchema', () => {
  it('trims the name and counts an emoji as one character', () => {
    expect(nameFieldSchema.parse(` ${'🧵'.repeat(80)} `)).toBe('🧵'.repeat(80));
  });

  it.each([
    ['Enter a name', '  '],
    ['Use 80 characters or fewer', 'x'.repeat(81)],
  ])('reports "%s"', (expectedMessage, text) => {
    expect(getMessage(nameFieldSchema, text)).toBe(expectedMessage);
  });
});

describe('createMoneyFieldSchema', () => {
  it.each([
    ['', 0, dollarFormatter],
    ['$1,234.50', 123_450, dollarFormatter],
    ['1.234,50', 123_450, germanEuroFormatter],
    ['1275', 1275, yenFormatter],
  ])('reads "%s" as %i minor units', (text, expectedAmount, formatter) => {
    expect(createMoneyFieldSchema(formatter).parse(text)).toBe(expectedAmount);
  });

  it.each([
    ['1.005', 'Use at most 2 decimals', dollarFormatter],
    ['100000000000', 'Enter 99,999,999,999.99 or less', dollarFormatter],
    ['abc', 'Enter a number, like 12,5', germanEuroFormatter],
    ['12.5', 'Enter a whole number', yenFormatter],
  ])('refuses "%s" with "%s"', (text, expectedMessage, formatter) => {
    expect(getMessage(createMoneyFieldSchema(formatter), text)).toBe(expectedMessage);
  });
});

describe('createPieceCountFieldSchema', () => {
  it.each([
    ['', 'Enter a number'],
    ['-1', 'Enter 1 or more'],
    ['1.5', 'Enter a whole number'],
    ['10000', 'Enter 9,999 or less'],
  ])('refuses "%s" with "%s"', (text, expectedMessage) => {
    expect(getMessage(createPieceCountFieldSchema(dollarFormatter), text)).toBe(expectedMessage);
  });
});
