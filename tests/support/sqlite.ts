/** expo-sqlite's asynchronous calls over a node-sqlite3-wasm database. `before` is given each statement, and may rewrite or fail it. */
export const connectionTo = (database, before = (text) => text) => ({
  execAsync: async (text) => database.exec(before(text)),
  prepareAsync: async (text) => ({
    async executeForRawResultAsync(params) {
      // This driver gives rows only as objects, whose columns are in the order of the query.
      const rows = database.all(before(text), params).map(Object.values);
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {},
  }),
});
