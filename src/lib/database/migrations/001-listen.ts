export const listenSchema = `
  CREATE TABLE track_downloads (
    track_key TEXT PRIMARY KEY NOT NULL,
    track_json TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('queued', 'saved'))
  );
  CREATE TABLE playback_positions (
    track_key TEXT PRIMARY KEY NOT NULL,
    position_sec REAL NOT NULL,
    saved_at TEXT NOT NULL
  );
`;
