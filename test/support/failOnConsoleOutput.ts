import { format } from 'node:util';

const messages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      messages.push(`console.${method}: ${format(...args)}`);
    });
  }
});

// Throwing inside the console call would let the code under test catch the error.
afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
