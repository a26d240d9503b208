export const validationStrings = {
  nameRequired: 'Enter a name',
  numberRequired: 'Enter a number',
  priceRequired: 'Enter a price',
  amountRequired: 'Enter an amount',
  tooLong: (maxLength: number): string => `Use ${maxLength} characters or fewer`,
  invalidNumber: (example: string): string => `Enter a number, like ${example}`,
  notPositive: 'Enter more than 0',
  wholeNumber: 'Enter a whole number',
  tooManyDecimals: (maxDecimals: number): string => `Use at most ${maxDecimals} decimals`,
  ambiguous: (wholeSpelling: string, decimalSpelling: string): string =>
    `Type ${wholeSpelling} or ${decimalSpelling}, whichever you mean`,
  tooSmall: (minValue: string): string => `Enter ${minValue} or more`,
  tooLarge: (maxValue: string): string => `Enter ${maxValue} or less`,
  priceOutOfRange: 'Enter the price for a smaller pack',
};
