// main.db is backed up, so it holds the section's settings and never a note.
export const confessionSchema = `
  CREATE TABLE confession_settings (
    is_lock_enabled INTEGER NOT NULL,
    last_confession_date TEXT
  );
  INSERT INTO confession_settings (is_lock_enabled) VALUES (1);
`;
