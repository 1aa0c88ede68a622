export const prayersSchema = `
  CREATE TABLE prayer_bookmarks (
    section_id TEXT NOT NULL,
    prayer_id TEXT NOT NULL,
    PRIMARY KEY (section_id, prayer_id)
  );
  CREATE TABLE reading_positions (
    section_id TEXT PRIMARY KEY NOT NULL,
    paragraph_id TEXT NOT NULL,
    prayer_number INTEGER NOT NULL,
    progress TEXT NOT NULL,
    saved_at TEXT NOT NULL
  );
`;
