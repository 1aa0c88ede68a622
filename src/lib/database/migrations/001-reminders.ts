export const remindersSchema = `
  CREATE TABLE feast_reminder_choices (
    feast_id TEXT PRIMARY KEY NOT NULL,
    is_on INTEGER NOT NULL
  );
`;
