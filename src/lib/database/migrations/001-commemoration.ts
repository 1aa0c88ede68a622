export const commemorationSchema = `
  CREATE TABLE commemoration_names (
    id TEXT PRIMARY KEY NOT NULL,
    list TEXT NOT NULL CHECK (list IN ('living', 'departed')),
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    rank TEXT NOT NULL,
    rank_date TEXT NOT NULL,
    note TEXT NOT NULL,
    repose_date TEXT,
    has_reminders INTEGER NOT NULL,
    created_at TEXT NOT NULL
  );
  CREATE INDEX commemoration_names_order ON commemoration_names (list, position);
`;
