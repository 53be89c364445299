const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

/** Real SQLite behind expo-sqlite's interface. */
export function openNodeSql() {
  const database = new DatabaseSync(':memory:');
  const bindable = (values) => values.map((value) => (typeof value === 'boolean' ? Number(value) : value));
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, values) => database.prepare(source).run(...bindable(values)),
    getAllAsync: async (source, values) => Array.from(database.prepare(source).all(...bindable(values))),
  };
}
