let errorSpy;
let expectedOperations = [];

/** Silences `logError` for the current test, and fails it unless each operation is logged. */
export function expectLoggedErrors(...operations) {
  expectedOperations = operations;
  errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
}

afterEach(() => {
  const messages = errorSpy?.mock.calls.map(([message]) => message) ?? [];
  const operations = expectedOperations;
  errorSpy?.mockRestore();
  errorSpy = undefined;
  expectedOperations = [];
  for (const operation of operations) {
    expect(messages).toContainEqual(expect.stringContaining(operation));
  }
});
