// Tests cause failures on purpose, and read the log where it matters.
jest.spyOn(console, 'warn').mockImplementation(() => {});
