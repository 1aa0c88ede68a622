/** An album whose photo N has the id `<id>-N` and the caption `Caption <id>-N`. */
export function buildAlbum({ id = 'pascha', year = 2026, photoCount = 3 } = {}) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `${id}-${index}`,
    url: `/media/${id}-${index}.jpg`,
    thumbUrl: `/media/${id}-${index}-thumb.jpg`,
    width: 1200,
    height: 900,
    caption: `Caption ${id}-${index}`,
  }));
  return { id, year, title: `Album ${id}`, coverUrl: photos[0]?.thumbUrl ?? '', photos };
}
