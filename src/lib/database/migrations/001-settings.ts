export const settingsSchema = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    json_value TEXT NOT NULL
  );
`;
