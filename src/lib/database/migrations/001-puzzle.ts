export const puzzleSchema = `
  CREATE TABLE puzzle_records (
    photo_id TEXT NOT NULL,
    grid INTEGER NOT NULL,
    best_time_sec INTEGER NOT NULL,
    best_moves INTEGER NOT NULL,
    PRIMARY KEY (photo_id, grid)
  );
`;
